import { onRequest, type Request, type Response } from 'firebase-functions/https';
import { AppError } from '@/domain/common/errors';
import { parseInput } from '@/domain/common/parseInput';
import { idSchema } from '@/domain/common/schemas';
import { assertMediaReadable } from '@/domain/media/assertMediaReadable';
import { CHUNK_BYTES } from '@/domain/media/limits';
import {
  completeUpload,
  createUpload,
  putChunk,
  type UploadEnvironment,
} from '@/domain/media/uploads';
import { authenticateHttpRequest } from '../common/authentication';
import { database } from '../common/database';
import { sendErrorResponse } from '../common/httpErrors';
import { random } from '../common/random';
import { SIGNING_KEY } from '../common/settings';
import { contentInspector } from './contentInspector';
import { sendContent } from './sendContent';
import { createSignedUrl } from './signedUrls';

type RouteHandler = (request: Request, environment: UploadEnvironment) => Promise<unknown>;

/** rawBody is missing, despite its type, when a request has no body. */
function getBodyBytes(request: Request): Uint8Array {
  return request.rawBody ?? new Uint8Array();
}

const AUTHENTICATED_ROUTES: Record<string, RouteHandler> = {
  'POST /uploads': (request, environment) => createUpload(request.body, environment),

  'PUT /chunk': (request, environment) => {
    const position = { key: request.query.key, offset: Number(request.query.offset) };
    return putChunk(position, getBodyBytes(request), environment);
  },

  'POST /complete': (request, environment) => completeUpload(request.query.key, environment),

  'GET /url': async (request, { actor, now }) => {
    const key = parseInput(idSchema, request.query.key);
    await assertMediaReadable(key, actor, database);
    return createSignedUrl(key, now);
  },
};

async function routeRequest(request: Request, response: Response): Promise<void> {
  const requestBytes = getBodyBytes(request).length;
  if (requestBytes > CHUNK_BYTES) {
    throw new AppError(
      'common.request_too_large',
      `requestBytes ${requestBytes} exceeds ${CHUNK_BYTES}`,
    );
  }
  const route = `${request.method} ${request.path}`;
  if (route === 'GET /content') {
    return sendContent(request, response);
  }
  const handleRoute = AUTHENTICATED_ROUTES[route];
  if (!handleRoute) {
    throw new AppError('common.not_found', 'no route matches the method and path');
  }
  const actor = await authenticateHttpRequest(request);
  const environment = { database, actor, now: new Date(), random, inspector: contentInspector };
  response.json({ result: await handleRoute(request, environment) });
}

/** The server side of MediaStore. CORS exposes nothing, because no request is authorised by a cookie. */
export const media = onRequest(
  { secrets: [SIGNING_KEY], memory: '1GiB', concurrency: 40, timeoutSeconds: 180, cors: true },
  async (request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      await routeRequest(request, response);
    } catch (error) {
      sendErrorResponse(response, error);
    }
  },
);
