import type { CallableRequest } from 'firebase-functions/https';
import { assertRole } from '@/domain/commands/authorization';
import { parseInput } from '@/domain/common/parseInput';
import { MAX_IMPORT_FILE_BYTES, PREVIEW_TIMEOUT_MS } from '@/domain/import/limits';
import { previewLearners, previewModules, type PreviewContext } from '@/domain/import/previews';
import {
  learnerPreviewRequestSchema,
  modulePreviewRequestSchema,
  type ImportFile,
} from '@/domain/import/schemas';
import type { Sheet } from '@/domain/import/types';
import { authenticateToken } from '../common/authentication';
import { database } from '../common/database';
import { defineCallable } from '../common/defineCallable';

const OPTIONS = {
  timeoutSeconds: PREVIEW_TIMEOUT_MS / 1000,
  memory: '1GiB',
  // A compressed workbook within the size limit can take hundreds of megabytes to parse.
  concurrency: 1,
  // Base64 adds a third to the file's size.
  maxRequestBytes: MAX_IMPORT_FILE_BYTES * 1.5,
} as const;

async function authenticateAdmin(request: CallableRequest): Promise<PreviewContext> {
  const actor = await authenticateToken(request.auth?.token);
  assertRole(actor, ['admin']);
  return { database, providerId: actor.providerId };
}

async function readFileSheets({ name, base64Content }: ImportFile): Promise<Sheet[]> {
  // Loaded here, so that the parsing libraries do not slow the cold start of every other function.
  const { readSheets } = await import('./readSheets');
  return readSheets(name, Buffer.from(base64Content, 'base64'));
}

export const previewLearnerImport = defineCallable(OPTIONS, async (request) => {
  const context = await authenticateAdmin(request);
  const { file, intake } = parseInput(learnerPreviewRequestSchema, request.data);
  return previewLearners(await readFileSheets(file), intake, context);
});

export const previewModuleImport = defineCallable(OPTIONS, async (request) => {
  const context = await authenticateAdmin(request);
  const { file, programmeId } = parseInput(modulePreviewRequestSchema, request.data);
  return previewModules(await readFileSheets(file), programmeId, context);
});
