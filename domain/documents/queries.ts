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

export function buildDocumentsOfTypeQuery(typeId: string): Query<'learnerDocuments'> {
  return { collection: 'learnerDocuments', filters: [['typeId', '==', typeId]] };
}

export function buildActiveAdminsQuery(): Query<'users'> {
  return {
    collection: 'users',
    filters: [
      ['role', '==', 'admin'],
      ['active', '==', true],
    ],
  };
}
