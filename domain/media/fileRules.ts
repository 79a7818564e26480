import { AppError } from '@/domain/common/errors';
import { getFileKind, type FileKind } from './fileTypes';
import { MAX_FILE_BYTES, MAX_FILE_COUNT, MAX_FILE_MEGABYTES, MAX_VIDEO_SECONDS } from './limits';
import type { FileDescription, MediaPurpose } from './types';

interface FileRules {
  kinds: readonly FileKind[];
  maxFileCount: number;
}

export const FILE_RULES: Record<MediaPurpose, FileRules> = {
  evidence: { kinds: ['photo', 'video'], maxFileCount: MAX_FILE_COUNT },
  document: { kinds: ['photo', 'pdf'], maxFileCount: 1 },
  attachment: { kinds: ['photo', 'video', 'pdf', 'office'], maxFileCount: MAX_FILE_COUNT },
};

type TypedFile = Pick<FileDescription, 'contentType'>;

function hasEvidenceVideo(purpose: MediaPurpose, files: readonly TypedFile[]): boolean {
  return purpose === 'evidence' && files.some((file) => getFileKind(file) === 'video');
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) {
    throw new AppError('media.file_empty', 'sizeBytes is 0');
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new AppError('media.file_too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`, {
      maxMegabytes: MAX_FILE_MEGABYTES,
    });
  }
}

/** Compares whole seconds, as a player shows them: a recorder overshoots its limit by a few frames. */
export function assertVideoDuration(purpose: MediaPurpose, durationMs: number): void {
  if (purpose === 'evidence' && Math.floor(durationMs / 1000) > MAX_VIDEO_SECONDS) {
    throw new AppError(
      'media.video_too_long',
      `durationMs ${durationMs} exceeds ${MAX_VIDEO_SECONDS} seconds`,
      { maxSeconds: MAX_VIDEO_SECONDS },
    );
  }
}

export function createUnsupportedTypeError(contentType: string | undefined): AppError {
  return new AppError('media.unsupported_type', `contentType ${contentType} is not accepted`);
}

/** Checks the kinds and the count of all files of one record. The app and the server both call it. */
export function assertFileSelection(purpose: MediaPurpose, files: readonly TypedFile[]): void {
  const { kinds, maxFileCount } = FILE_RULES[purpose];
  const unsupportedFile = files.find((file) => !kinds.includes(getFileKind(file)));
  if (unsupportedFile) {
    throw createUnsupportedTypeError(unsupportedFile.contentType);
  }
  if (files.length > 1 && hasEvidenceVideo(purpose, files)) {
    throw new AppError('media.video_not_alone', `a video is among ${files.length} evidence files`, {
      maxFileCount,
    });
  }
  if (files.length > maxFileCount) {
    throw new AppError(
      'media.too_many_files',
      `fileCount ${files.length} exceeds ${maxFileCount} for purpose ${purpose}`,
      { maxFileCount },
    );
  }
}

/** Returns how many more files a record that holds files can take. */
export function countAddableFiles(purpose: MediaPurpose, files: readonly TypedFile[]): number {
  return hasEvidenceVideo(purpose, files) ? 0 : FILE_RULES[purpose].maxFileCount - files.length;
}
