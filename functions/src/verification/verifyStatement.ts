import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { readVerification } from '@/domain/credentials/readVerification';
import { database } from '../common/database';
import { renderPage, type PageState } from './renderPage';

const ALLOWED_METHODS = ['GET', 'HEAD'];

const HTTP_STATUS_BY_PAGE_STATUS = { valid: 200, revoked: 410, not_found: 404, unavailable: 503 };

const PAGE_HEADERS = {
  // A cached page would show a revoked statement as valid.
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

async function readPageState(path: string): Promise<PageState> {
  try {
    return await readVerification(database, path.replace(/^\/|\/$/g, ''));
  } catch (error) {
    logger.error('The statement lookup failed', error);
    return { status: 'unavailable' };
  }
}

/** The public page at `/verifyStatement/{verifyCode}`. Printed QR codes contain this function's name. */
export const verifyStatement = onRequest(
  { invoker: 'public', maxInstances: 5 },
  async (request, response) => {
    if (!ALLOWED_METHODS.includes(request.method)) {
      response.set('Allow', ALLOWED_METHODS.join(', ')).sendStatus(405);
      return;
    }
    const state = await readPageState(request.path);
    response
      .status(HTTP_STATUS_BY_PAGE_STATUS[state.status])
      .set(PAGE_HEADERS)
      .send(renderPage(state));
  },
);
