import { AppError } from '@/domain/common/errors';
import {
  requireDocument,
  restrictReaderToProvider,
  type DocumentReader,
} from '@/domain/database/reader';
import type { Role, User } from '@/domain/people/types';
import type { MediaPurpose, MediaUpload } from './types';

/** The staff roles that the security rules let read the record that holds a file. */
const READER_ROLES: Record<MediaPurpose, readonly Role[]> = {
  evidence: ['assessor', 'admin'],
  document: ['admin'],
  attachment: ['facilitator', 'assessor', 'admin'],
};

async function canLearnerReadLesson(
  learner: User,
  lessonId: string,
  reader: DocumentReader,
): Promise<boolean> {
  const lesson = await reader.getDocument('lessons', lessonId);
  return (
    lesson?.status === 'published' &&
    lesson.moduleStatus === 'published' &&
    learner.programmeIds.includes(lesson.programmeId)
  );
}

async function canReadUpload(
  actor: User,
  { ownerId, purpose, recordId }: MediaUpload,
  reader: DocumentReader,
): Promise<boolean> {
  if (ownerId === actor.id) {
    return true;
  }
  if (purpose === null || recordId === null) {
    return false;
  }
  if (purpose === 'attachment' && actor.role === 'learner') {
    return canLearnerReadLesson(actor, recordId, reader);
  }
  return READER_ROLES[purpose].includes(actor.role);
}

/** A completed upload is readable by its owner and by whoever may read the record that holds it. */
export async function assertMediaReadable(
  key: string,
  actor: User,
  database: DocumentReader,
): Promise<void> {
  const reader = restrictReaderToProvider(database, actor.providerId);
  const upload = await requireDocument(reader, 'mediaUploads', key);
  if (!(await canReadUpload(actor, upload, reader))) {
    throw new AppError('common.permission_denied', `actorId ${actor.id} may not read key ${key}`);
  }
  if (!upload.content) {
    throw new AppError('media.upload_incomplete', `upload ${key} is not complete`);
  }
}
