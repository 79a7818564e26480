import type { Loadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useToday } from '@/contexts/useNow';
import { includeQueuedUploads } from '@/domain/documents/includeQueuedUploads';
import { listChecklistItems, type ChecklistItem } from '@/domain/documents/listChecklistItems';
import { buildDocumentTypesQuery } from '@/domain/documents/queries';
import type { ProgressSummary } from '@/domain/progress/types';
import { useWaitingUploads } from './useQueuedDocument';

export interface Checklist {
  summary: ProgressSummary;
  items: ChecklistItem[];
}

export function useChecklist(enrolmentId: string): Loadable<Checklist> {
  const today = useToday();
  const waitingUploads = useWaitingUploads(enrolmentId);
  const query = combineLoadables({
    summary: useRequiredDocument('progressSummaries', enrolmentId, { isLive: true }),
    documentTypes: useDocuments(buildDocumentTypesQuery()),
  });
  return mapLoadable(query, ({ summary, documentTypes }) => ({
    summary,
    items: listChecklistItems(includeQueuedUploads(summary, waitingUploads), documentTypes, today),
  }));
}
