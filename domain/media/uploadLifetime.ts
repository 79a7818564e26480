import { addHours } from 'date-fns/addHours';
import { assertActorId } from '@/domain/commands/authorization';
import type { CommandContext } from '@/domain/commands/types';
import { AppError } from '@/domain/common/errors';
import type { Timestamp } from '@/domain/common/time';
import { UNATTACHED_UPLOAD_LIFETIME_DAYS } from './limits';
import type { MediaUpload } from './types';

export function getUploadExpiry(now: Date): Timestamp {
  return addHours(now, 24 * UNATTACHED_UPLOAD_LIFETIME_DAYS).toISOString();
}

/** Refuses an expired upload even before its deletion, so the cleanup never races with a user. */
export async function requireOwnUpload(
  key: string,
  { actor, now, reader }: Pick<CommandContext, 'actor' | 'now' | 'reader'>,
): Promise<MediaUpload> {
  const upload = await reader.getDocument('mediaUploads', key);
  if (!upload || (upload.expiresAt !== null && upload.expiresAt <= now.toISOString())) {
    throw new AppError('media.upload_expired', `upload ${key} has expired or does not exist`);
  }
  assertActorId(actor, upload.ownerId);
  return upload;
}
