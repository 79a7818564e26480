import type { DocumentReader } from '@/domain/database/reader';
import type { Write } from '@/domain/database/writes';
import { createNotificationWrite } from '@/domain/notifications/createNotificationWrite';
import type { Notification } from '@/domain/notifications/types';
import { buildActiveAdminsQuery } from './queries';
import type { LearnerDocument } from './types';

function createAlertWrite(
  { id: refId, providerId, enrolmentId, typeName }: LearnerDocument,
  fields: Pick<Notification, 'id' | 'userId' | 'title' | 'messageKey'>,
  now: Date,
): Write {
  const target = { refCollection: 'learnerDocuments', refId, enrolmentId } as const;
  return createNotificationWrite(
    { ...fields, ...target, providerId, kind: 'document_alert', messageParams: { typeName } },
    now,
  );
}

/** An admin has one such notification per learner, so a set of uploads does not fill the list. */
export async function createUploadAlertWrites(
  document: LearnerDocument,
  reader: DocumentReader,
  now: Date,
): Promise<Write[]> {
  const admins = await reader.listDocuments(buildActiveAdminsQuery());
  return admins.map(({ id: userId }) => {
    const id = `document_upload_${userId}_${document.enrolmentId}`;
    const title = document.learnerName;
    return createAlertWrite(document, { id, userId, title, messageKey: 'documents.uploaded' }, now);
  });
}

export function createRejectionAlertWrite(document: LearnerDocument, now: Date): Write {
  const { learnerId: userId, typeName: title } = document;
  const id = `document_rejection_${document.id}`;
  return createAlertWrite(document, { id, userId, title, messageKey: 'documents.rejected' }, now);
}
