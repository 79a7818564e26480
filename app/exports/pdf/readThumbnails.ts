import { splitIntoBatches } from '@/domain/common/arrays';
import { getThumbnailLocation } from '@/domain/media/files';
import { JPEG_CONTENT_TYPE } from '@/domain/media/fileTypes';
import type { Evidence } from '@/domain/portfolio/types';
import type { ExportContext } from '../ExportTask';

const CONCURRENT_DOWNLOAD_COUNT = 4;

export type IllustratedEvidence = Evidence & { thumbnailUri: string | null };

/** Returns a data URI, because expo-print cannot load a local file on iOS. */
async function readThumbnailUri(
  { media: [file] }: Evidence,
  { mediaCache }: ExportContext,
): Promise<string | null> {
  const location = file && getThumbnailLocation(file);
  if (!location || !('key' in location)) {
    return null;
  }
  const bytes = await mediaCache.readFile(location);
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return `data:${file.thumbnailKey ? JPEG_CONTENT_TYPE : file.contentType};base64,${base64}`;
}

/** Adds the thumbnail of each version's first file. */
export async function readThumbnails(
  versions: Evidence[],
  context: ExportContext,
): Promise<IllustratedEvidence[]> {
  const rows: IllustratedEvidence[] = [];
  for (const batch of splitIntoBatches(versions, CONCURRENT_DOWNLOAD_COUNT)) {
    const batchRows = await Promise.all(
      batch.map(async (version) => ({
        ...version,
        thumbnailUri: await readThumbnailUri(version, context),
      })),
    );
    rows.push(...batchRows);
    context.reportProgress({ completedCount: rows.length, totalCount: versions.length });
  }
  return rows;
}
