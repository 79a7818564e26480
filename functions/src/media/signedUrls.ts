import * as z from 'zod/mini';
import { AppError } from '@/domain/common/errors';
import { parseInput } from '@/domain/common/parseInput';
import { idSchema } from '@/domain/common/schemas';
import { PUBLIC_BASE_URL } from '../common/settings';
import { createSignature, isSignatureValid } from '../common/signatures';

const URL_LIFETIME_MS = 10 * 60 * 1000;

const signedQuerySchema = z.object({
  key: idSchema,
  expiresAt: z.coerce.number(),
  signature: z.string(),
});

export function createSignedUrl(key: string, now: Date): string {
  const expiresAt = now.getTime() + URL_LIFETIME_MS;
  const signature = createSignature(['mediaUrl', key, expiresAt]);
  const query = new URLSearchParams({ key, expiresAt: String(expiresAt), signature });
  return `${PUBLIC_BASE_URL.value()}/media/content?${query}`;
}

/** Returns the media key that the query of a signed URL grants. */
export function verifySignedQuery(query: unknown, now: Date): string {
  const { key, expiresAt, signature } = parseInput(signedQuerySchema, query);
  if (!isSignatureValid(['mediaUrl', key, expiresAt], signature)) {
    throw new AppError('common.permission_denied', `signature is not valid for key ${key}`);
  }
  if (expiresAt <= now.getTime()) {
    throw new AppError('media.url_expired', `expiresAt ${expiresAt} has passed`);
  }
  return key;
}
