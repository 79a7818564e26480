import { getThumbnailLocation } from '@/domain/media/files';
import { JPEG_CONTENT_TYPE } from '@/domain/media/fileTypes';
import type { MediaFile } from '@/domain/media/types';
import type { MediaCache } from './MediaCache';

/** For HTML that cannot load local files. Resolves to null when file has no picture. */
export async function readThumbnailDataUri(
  cache: MediaCache,
  file: MediaFile,
): Promise<string | null> {
  const location = getThumbnailLocation(file);
  if (!location || 'path' in location) {
    return null;
  }
  const bytes = await cache.readFile(location);
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return `data:${file.thumbnailKey ? JPEG_CONTENT_TYPE : file.contentType};base64,${base64}`;
}
