import { assertRole } from '@/domain/commands/authorization';
import { AppError } from '@/domain/common/errors';
import { parseInput } from '@/domain/common/parseInput';
import { createId, type RandomSource } from '@/domain/common/random';
import { idSchema } from '@/domain/common/schemas';
import { restrictReaderToProvider } from '@/domain/database/reader';
import type { ServerDatabase } from '@/domain/database/ServerDatabase';
import { setDocument, updateDocument } from '@/domain/database/writes';
import type { User } from '@/domain/people/types';
import { getChunkId } from './chunks';
import { assertFileSize, createUnsupportedTypeError } from './fileRules';
import { findFileType, getFileExtension } from './fileTypes';
import { CHUNK_BYTES, MAX_UNATTACHED_UPLOAD_COUNT } from './limits';
import { buildUnattachedUploadsQuery } from './queries';
import { chunkPositionSchema, newUploadSchema } from './schemas';
import type { MediaFile, MediaUpload } from './types';
import { getUploadExpiry, requireOwnUpload } from './uploadLifetime';

/** Reads an upload whose chunks are all stored. */
export interface ContentInspector {
  detectContentType(upload: MediaUpload): Promise<string | undefined>;
  calculateSha256(upload: MediaUpload): Promise<string>;
}

export interface UploadEnvironment {
  database: ServerDatabase;
  actor: User;
  now: Date;
  random: RandomSource;
  inspector: ContentInspector;
}

/** Returns the key of the new upload. */
export async function createUpload(
  input: unknown,
  { database, actor, now, random }: UploadEnvironment,
): Promise<string> {
  assertRole(actor, ['learner', 'facilitator', 'admin']);
  const { name, sizeBytes } = parseInput(newUploadSchema, input);
  assertFileSize(sizeBytes);
  const reader = restrictReaderToProvider(database, actor.providerId);
  const unattachedCount = await reader.countDocuments(buildUnattachedUploadsQuery(actor.id));
  if (unattachedCount >= MAX_UNATTACHED_UPLOAD_COUNT) {
    throw new AppError(
      'media.too_many_uploads',
      `actorId ${actor.id} already has ${unattachedCount} unattached uploads`,
    );
  }

  const key = createId(random);
  await database.commitWrites([
    setDocument('mediaUploads', {
      id: key,
      providerId: actor.providerId,
      ownerId: actor.id,
      name,
      sizeBytes,
      confirmedOffset: 0,
      content: null,
      purpose: null,
      recordId: null,
      createdAt: now.toISOString(),
      expiresAt: getUploadExpiry(now),
    }),
  ]);
  return key;
}

function assertNextChunk(upload: MediaUpload, offset: number, chunkLength: number): void {
  if (offset !== upload.confirmedOffset) {
    throw new AppError(
      'common.invalid_input',
      `offset ${offset} does not match confirmedOffset ${upload.confirmedOffset}`,
    );
  }
  const expectedLength = Math.min(CHUNK_BYTES, upload.sizeBytes - offset);
  if (chunkLength !== expectedLength) {
    throw new AppError(
      'common.invalid_input',
      `chunkLength ${chunkLength} at offset ${offset} does not match expectedLength ${expectedLength}`,
    );
  }
}

/** Returns the confirmed offset. A repeated or empty chunk changes nothing. */
export async function putChunk(
  position: unknown,
  bytes: Uint8Array,
  { database, actor, now }: UploadEnvironment,
): Promise<number> {
  const { key, offset } = parseInput(chunkPositionSchema, position);
  return database.runTransaction(async (reader) => {
    const upload = await requireOwnUpload(key, { actor, now, reader });
    if (offset < upload.confirmedOffset || bytes.length === 0) {
      return { writes: [], result: upload.confirmedOffset };
    }
    assertNextChunk(upload, offset, bytes.length);
    const confirmedOffset = offset + bytes.length;
    const chunk = { id: getChunkId(key, offset), providerId: upload.providerId, bytes };
    const writes = [
      setDocument('mediaChunks', chunk),
      updateDocument('mediaUploads', key, { confirmedOffset, expiresAt: getUploadExpiry(now) }),
    ];
    return { writes, result: confirmedOffset };
  });
}

/** Records the type and SHA-256 of a fully sent upload. A repeat returns the same file. */
export async function completeUpload(
  keyInput: unknown,
  { database, actor, now, inspector }: UploadEnvironment,
): Promise<MediaFile> {
  const key = parseInput(idSchema, keyInput);
  const upload = await requireOwnUpload(key, { actor, now, reader: database });
  const { sizeBytes, confirmedOffset } = upload;
  if (upload.content) {
    return { ...upload.content, key, name: upload.name, sizeBytes, thumbnailKey: null };
  }
  if (confirmedOffset < sizeBytes) {
    throw new AppError(
      'media.upload_incomplete',
      `confirmedOffset ${confirmedOffset} is less than sizeBytes ${sizeBytes}`,
    );
  }
  const contentType = await inspector.detectContentType(upload);
  const fileType = findFileType(contentType);
  if (!fileType) {
    throw createUnsupportedTypeError(contentType);
  }

  // A phone chooses the viewer by the extension, so the extension must agree with the content.
  const hasExtension = getFileExtension(upload.name) === fileType.extension;
  const name = hasExtension ? upload.name : `${upload.name}.${fileType.extension}`;
  const sha256 = await inspector.calculateSha256(upload);
  const content = { contentType: fileType.contentType, sha256 };
  await database.commitWrites([updateDocument('mediaUploads', key, { name, content })]);
  return { ...content, key, name, sizeBytes, thumbnailKey: null };
}
