import { sumBy } from '@/domain/common/arrays';
import { getFileKind } from './fileTypes';
import type { AnyFile, FileLocation, LocalFile } from './types';

export const THUMBNAIL_NAME = 'thumbnail.jpg';

export function isLocalFile(file: AnyFile): file is LocalFile {
  return 'path' in file;
}

export function getFileId(file: FileLocation): string {
  return 'path' in file ? file.path : file.key;
}

/** A photo without a thumbnail stands for itself. Returns null when file has no picture. */
export function getThumbnailLocation(file: AnyFile): FileLocation | null {
  if (isLocalFile(file) && file.thumbnailPath) {
    return { path: file.thumbnailPath };
  }
  if (!isLocalFile(file) && file.thumbnailKey) {
    return { key: file.thumbnailKey, name: THUMBNAIL_NAME };
  }
  return getFileKind(file) === 'photo' ? file : null;
}

/** Includes the paths of thumbnails. */
export function listLocalPaths(files: readonly AnyFile[]): string[] {
  return files
    .filter(isLocalFile)
    .flatMap(({ path, thumbnailPath }) => (thumbnailPath ? [path, thumbnailPath] : [path]));
}

/** Returns the size of the files that are not on the server. */
export function countLocalBytes(files: readonly AnyFile[]): number {
  return sumBy(files.filter(isLocalFile), (file) => file.sizeBytes);
}
