import { getAuditSubject } from '@/domain/audit/pendingEvents';
import type { AuditEntry } from '@/domain/audit/types';
import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import { setDocument, updateDocument, type Write } from '@/domain/database/writes';
import type { Evidence } from './types';

/** Stores an item's latest version and copies its status to the progress summary. */
export async function createEvidenceWrites(
  reader: DocumentReader,
  evidence: Evidence,
): Promise<Write[]> {
  const { enrolmentId, itemId, moduleId, task, status } = evidence;
  const { evidenceByItemId } = await requireDocument(reader, 'progressSummaries', enrolmentId);
  return [
    setDocument('evidence', evidence),
    updateDocument('progressSummaries', enrolmentId, {
      evidenceByItemId: { ...evidenceByItemId, [itemId]: { moduleId, task, status } },
    }),
  ];
}

/** Records each file's SHA-256, so that the chain shows exactly what was assessed. */
export function createEvidenceAuditEntry(
  action: AuditEntry['action'],
  evidence: Evidence,
): AuditEntry {
  const { moduleTitle, task, description, version, status, ownWorkDeclared } = evidence;
  return {
    action,
    entity: 'evidence',
    entityId: evidence.id,
    label: evidence.title,
    subject: getAuditSubject(evidence),
    reason: evidence.comment ?? undefined,
    details: {
      moduleTitle,
      task,
      description,
      version,
      status,
      ownWorkDeclared,
      fileHashes: evidence.media.map((file) => file.sha256),
    },
  };
}
