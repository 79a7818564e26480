import { createPendingEventWrite } from '@/domain/audit/pendingEvents';
import type { AuditEntry } from '@/domain/audit/types';
import { removeDuplicates } from '@/domain/common/arrays';
import type { DocumentOf } from '@/domain/database/collections';
import type { OwnerCollectionName } from '@/domain/database/ownerWrites';
import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import type { ServerDatabase } from '@/domain/database/ServerDatabase';
import { setDocument, updateDocument, type Write } from '@/domain/database/writes';
import type { LessonProgress } from '@/domain/learning/types';

/** A document as it stands after its owner wrote it. */
export type OwnerDocument = {
  [Collection in OwnerCollectionName]: { collection: Collection; document: DocumentOf<Collection> };
}[OwnerCollectionName];

interface OwnerWriteOutcome {
  ownerId: string;
  auditEntry: Pick<AuditEntry, 'action' | 'label' | 'details'>;
  writes: Write[];
}

async function handleLessonProgress(
  { enrolmentId, learnerId, lessonId, completedAt }: LessonProgress,
  reader: DocumentReader,
): Promise<OwnerWriteOutcome> {
  const [summary, lesson] = await Promise.all([
    requireDocument(reader, 'progressSummaries', enrolmentId),
    reader.getDocument('lessons', lessonId),
  ]);
  const completedLessonIds = removeDuplicates([...summary.completedLessonIds, lessonId]);
  return {
    ownerId: learnerId,
    auditEntry: {
      action: 'learning.lesson_completed',
      label: lesson?.title ?? '',
      details: { lessonId, completedAt },
    },
    writes: [updateDocument('progressSummaries', enrolmentId, { completedLessonIds })],
  };
}

async function getOwnerWriteOutcome(
  { collection, document }: OwnerDocument,
  reader: DocumentReader,
): Promise<OwnerWriteOutcome> {
  switch (collection) {
    case 'lessonProgress':
      return handleLessonProgress(document, reader);
    case 'notifications':
      return {
        ownerId: document.userId,
        auditEntry: {
          action: 'notifications.marked_read',
          label: document.title,
          details: { read: document.read },
        },
        writes: [],
      };
    case 'userSettings':
      return {
        ownerId: document.id,
        auditEntry: {
          action: 'settings.changed',
          label: '',
          details: { mutedNotificationKinds: document.mutedNotificationKinds },
        },
        writes: [],
      };
  }
}

/** Audits an owner write and updates what derives from it, once per eventId. */
export function handleOwnerWrite(
  database: ServerDatabase,
  eventId: string,
  ownerDocument: OwnerDocument,
  now: Date,
): Promise<void> {
  const { collection, document } = ownerDocument;
  return database.runTransaction(async (reader) => {
    if (await reader.getDocument('commandReceipts', eventId)) {
      return { writes: [], result: undefined };
    }
    const outcome = await getOwnerWriteOutcome(ownerDocument, reader);
    const owner = await requireDocument(reader, 'users', outcome.ownerId);
    const auditEntry = {
      ...outcome.auditEntry,
      entity: collection,
      entityId: document.id,
      subject: owner,
    };
    const writes = [
      ...outcome.writes,
      createPendingEventWrite(eventId, auditEntry, owner, now),
      setDocument('commandReceipts', {
        id: eventId,
        providerId: owner.providerId,
        response: { result: null, changedCollections: [collection] },
        pendingEffects: [],
        createdAt: now.toISOString(),
      }),
    ];
    return { writes, result: undefined };
  });
}
