import { isDeepStrictEqual } from 'node:util';
import {
  onDocumentUpdated,
  onDocumentWritten,
  type Change,
  type DocumentSnapshot,
  type FirestoreEvent,
} from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { handleOwnerWrite, type OwnerDocument } from '@/domain/commands/handleOwnerWrite';
import { AppError } from '@/domain/common/errors';
import type { OwnerCollectionName } from '@/domain/database/ownerWrites';
import { database } from '../common/database';

type WriteEvent = FirestoreEvent<Change<DocumentSnapshot> | undefined>;

async function handleWriteEvent(collection: OwnerCollectionName, event: WriteEvent): Promise<void> {
  const document = event.data?.after.data();
  if (!document) {
    return;
  }
  try {
    const ownerDocument = { collection, document } as OwnerDocument;
    await handleOwnerWrite(database, event.id, ownerDocument, new Date(event.time));
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    // A retry would be refused in the same way.
    logger.error(`The write to ${collection}/${document.id} cannot be processed`, error);
  }
}

/** A change of `read` alone is the owner's action. A replaced notification has a new `createdAt`. */
function isUpdateByOwner({ data }: WriteEvent): boolean {
  const document = data?.after.data();
  return isDeepStrictEqual(data?.before.data(), { ...document, read: !document?.read });
}

export const handleLessonProgressWrite = onDocumentWritten(
  { document: 'lessonProgress/{id}', retry: true },
  (event) => handleWriteEvent('lessonProgress', event),
);

export const handleUserSettingsWrite = onDocumentWritten(
  { document: 'userSettings/{id}', retry: true },
  (event) => handleWriteEvent('userSettings', event),
);

export const handleNotificationUpdate = onDocumentUpdated(
  { document: 'notifications/{id}', retry: true },
  async (event) => {
    if (isUpdateByOwner(event)) {
      await handleWriteEvent('notifications', event);
    }
  },
);
