import type { ProgressSummary } from '@/domain/progress/types';
import type { LearnerDocument } from './types';

type DocumentSummaries = Pick<ProgressSummary, 'documentsByTypeId'>;

export type QueuedUpload = Pick<LearnerDocument, 'id' | 'typeId'>;

/** Returns the document summaries as they will be once the server has received uploads. */
export function includeQueuedUploads(
  summary: DocumentSummaries,
  uploads: readonly QueuedUpload[],
): DocumentSummaries {
  const documentsByTypeId = { ...summary.documentsByTypeId };
  for (const { id, typeId } of uploads) {
    documentsByTypeId[typeId] = {
      latestDocumentId: id,
      latestStatus: 'uploaded',
      verifiedCopy: documentsByTypeId[typeId]?.verifiedCopy ?? null,
    };
  }
  return { documentsByTypeId };
}
