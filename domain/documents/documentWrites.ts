import { getAuditSubject } from '@/domain/audit/pendingEvents';
import type { AuditEntry } from '@/domain/audit/types';
import { setDocument, updateDocument, type Write } from '@/domain/database/writes';
import type { ProgressSummary } from '@/domain/progress/types';
import { listCurrentDocumentIds } from './documentStatus';
import type { DocumentSummary, LearnerDocument } from './types';

/** Stores the latest document of a type, updates the summary and supersedes what it replaces. */
export function createDocumentWrites(
  document: LearnerDocument,
  { id: summaryId, documentsByTypeId }: ProgressSummary,
): Write[] {
  const { id, typeId, status, expiresOn } = document;
  const previousSummary = documentsByTypeId[typeId];
  const summary: DocumentSummary = {
    latestDocumentId: id,
    latestStatus: status,
    verifiedCopy:
      status === 'verified'
        ? { documentId: id, expiresOn }
        : (previousSummary?.verifiedCopy ?? null),
  };
  const currentIds = listCurrentDocumentIds(summary);
  const supersededIds = listCurrentDocumentIds(previousSummary).filter(
    (documentId) => !currentIds.includes(documentId),
  );
  return [
    setDocument('learnerDocuments', document),
    ...supersededIds.map((documentId) =>
      updateDocument('learnerDocuments', documentId, { superseded: true }),
    ),
    updateDocument('progressSummaries', summaryId, {
      documentsByTypeId: { ...documentsByTypeId, [typeId]: summary },
    }),
  ];
}

/** Records the file's SHA-256, so that the chain shows which file was verified. */
export function createDocumentAuditEntry(document: LearnerDocument): AuditEntry {
  const { id, status, typeName, file, expiresOn, note } = document;
  return {
    action: `documents.${status}`,
    entity: 'learnerDocuments',
    entityId: id,
    label: typeName,
    subject: getAuditSubject(document),
    reason: note ?? undefined,
    details: { fileName: file.name, sha256: file.sha256, expiresOn },
  };
}
