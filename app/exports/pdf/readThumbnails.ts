import { splitIntoBatches } from '@/domain/common/arrays';
import type { Evidence } from '@/domain/portfolio/types';
import type { ExportContext } from '../ExportTask';

const CONCURRENT_DOWNLOAD_COUNT = 4;

export type IllustratedEvidence = Evidence & { thumbnailUri: string | null };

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
        thumbnailUri: version.media[0] ? await context.readThumbnail(version.media[0]) : null,
      })),
    );
    rows.push(...batchRows);
    context.reportProgress({ completedCount: rows.length, totalCount: versions.length });
  }
  return rows;
}
