import type { CalendarDate } from '@/domain/common/time';
import type { ProgressSummary } from '@/domain/progress/types';
import { getDocumentState, type DocumentState } from './documentStatus';
import { getTypeGroup, sortDocumentTypes, type TypeGroup } from './typeGroups';
import type { DocumentType } from './types';

export interface ChecklistItem extends DocumentState {
  documentType: DocumentType;
  group: TypeGroup;
}

/** Returns the state of every type for one enrolment. An archived type needs an upload to be listed. */
export function listChecklistItems(
  { documentsByTypeId }: Pick<ProgressSummary, 'documentsByTypeId'>,
  documentTypes: readonly DocumentType[],
  today: CalendarDate,
): ChecklistItem[] {
  return sortDocumentTypes(documentTypes)
    .filter(({ id, archived }) => !archived || documentsByTypeId[id])
    .map((documentType) => ({
      ...getDocumentState(documentsByTypeId[documentType.id], today),
      documentType,
      group: getTypeGroup(documentType),
    }));
}
