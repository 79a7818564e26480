import type { TrainingRecord } from '@/domain/common/types';
import type { Query } from '@/domain/database/query';

/** Includes archived types. A provider has at most MAX_DOCUMENT_TYPE_COUNT. */
export function buildDocumentTypesQuery(): Query<'documentTypes'> {
  return { collection: 'documentTypes', filters: [] };
}

/** Uploads that await review, oldest first. */
export function buildDocumentQueueQuery(): Query<'learnerDocuments'> {
  return {
    collection: 'learnerDocuments',
    filters: [
      ['status', '==', 'uploaded'],
      ['superseded', '==', false],
    ],
    orderBy: [['uploadedAt', 'asc']],
  };
}

/** At most two for each type: the verified copy and a newer upload. */
export function buildCurrentDocumentsQuery({
  enrolmentId,
  learnerId,
}: Pick<TrainingRecord, 'enrolmentId' | 'learnerId'>): Query<'learnerDocuments'> {
  return {
    collection: 'learnerDocuments',
    filters: [
      ['learnerId', '==', learnerId],
      ['enrolmentId', '==', enrolmentId],
      ['superseded', '==', false],
    ],
  };
}

export function buildDocumentsOfTypeQuery(typeId: string): Query<'learnerDocuments'> {
  return { collection: 'learnerDocuments', filters: [['typeId', '==', typeId]] };
}
