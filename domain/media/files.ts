import { sumBy } from '@/domain/common/arrays';
import type { AnyFile, LocalFile } from './types';

export function isLocalFile(file: AnyFile): file is LocalFile {
  return 'path' in file;
}

export function getFileId(file: AnyFile): string {
  return isLocalFile(file) ? file.path : file.key;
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
