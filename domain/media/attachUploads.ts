import type { CommandContext } from '@/domain/commands/types';
import { removeDuplicates } from '@/domain/common/arrays';
import { AppError } from '@/domain/common/errors';
import { updateDocument, type Write } from '@/domain/database/writes';
import { assertFileSelection, assertFileSize } from './fileRules';
import { JPEG_CONTENT_TYPE } from './fileTypes';
import { MAX_THUMBNAIL_BYTES } from './limits';
import type { MediaReference } from './schemas';
import type { MediaFile, MediaPurpose } from './types';
import { getUploadExpiry, requireOwnUpload } from './uploadLifetime';

interface AttachmentRequest {
  purpose: MediaPurpose;
  /** The evidence item, learner document or lesson. */
  recordId: string;
  /** Every file that the record holds from now on, in order. */
  references: readonly MediaReference[];
  /** Files that the record already holds. They can be kept, whoever uploaded them. */
  currentFiles?: readonly MediaFile[];
}

function listKeys(references: readonly MediaReference[]): string[] {
  return references.flatMap(({ key, thumbnailKey }) => (thumbnailKey ? [key, thumbnailKey] : key));
}

async function readUnattachedFile(key: string, context: CommandContext): Promise<MediaFile> {
  const { name, sizeBytes, content, recordId } = await requireOwnUpload(key, context);
  if (!content) {
    throw new AppError('media.upload_incomplete', `upload ${key} is not complete`);
  }
  if (recordId !== null) {
    throw new AppError('common.invalid_input', `upload ${key} is attached to recordId ${recordId}`);
  }
  assertFileSize(sizeBytes);
  return { ...content, key, name, sizeBytes, thumbnailKey: null };
}

async function readNewFile(
  { key, thumbnailKey }: MediaReference,
  context: CommandContext,
): Promise<MediaFile> {
  if (thumbnailKey) {
    const { contentType, sizeBytes } = await readUnattachedFile(thumbnailKey, context);
    if (contentType !== JPEG_CONTENT_TYPE || sizeBytes > MAX_THUMBNAIL_BYTES) {
      throw new AppError(
        'common.invalid_input',
        `thumbnailKey ${thumbnailKey} is not a JPEG of at most ${MAX_THUMBNAIL_BYTES} bytes`,
      );
    }
  }
  return { ...(await readUnattachedFile(key, context)), thumbnailKey };
}

/**
 * Returns the files to store in a record, and the writes that keep and share them. Accepts only
 * the actor's own completed uploads, within the limits of purpose.
 */
export async function attachUploads(
  { purpose, recordId, references, currentFiles = [] }: AttachmentRequest,
  context: CommandContext,
): Promise<{ files: MediaFile[]; writes: Write[] }> {
  const keys = listKeys(references);
  if (removeDuplicates(keys).length < keys.length) {
    throw new AppError('common.invalid_input', 'references contains a key more than once');
  }
  const currentFileByKey = new Map(currentFiles.map((file) => [file.key, file]));
  const files = await Promise.all(
    references.map(
      (reference) => currentFileByKey.get(reference.key) ?? readNewFile(reference, context),
    ),
  );
  assertFileSelection(purpose, files);

  const newKeys = listKeys(references.filter(({ key }) => !currentFileByKey.has(key)));
  const writes = newKeys.map((key) =>
    updateDocument('mediaUploads', key, { purpose, recordId, expiresAt: null }),
  );
  return { files, writes };
}

/** Returns the writes for files that no record holds any more. The daily cleanup deletes them. */
export function createDetachWrites(files: readonly MediaFile[], now: Date): Write[] {
  const fields = { purpose: null, recordId: null, expiresAt: getUploadExpiry(now) };
  return listKeys(files).map((key) => updateDocument('mediaUploads', key, fields));
}
