import type { RouteTable } from '@/app/navigation/RouteTable';
import { DocumentDetailScreen } from './DocumentDetailScreen';
import { DocumentQueueScreen } from './DocumentQueueScreen';
import { DocumentReviewScreen } from './DocumentReviewScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentTypeFormScreen } from './DocumentTypeFormScreen';
import { DocumentTypesScreen } from './DocumentTypesScreen';
import { LearnerDocumentsScreen } from './LearnerDocumentsScreen';

export type DocumentsParamList = {
  Documents: undefined;
  DocumentDetail: { enrolmentId: string; typeId: string };
  DocumentQueue: undefined;
  DocumentReview: { documentId: string; isFromQueue?: boolean };
  DocumentTypes: undefined;
  DocumentTypeForm: { typeId?: string };
  LearnerDocuments: { enrolmentId: string };
};

export const documentsRoutes: RouteTable<DocumentsParamList> = {
  Documents: { component: DocumentsScreen, roles: ['learner'], path: 'documents' },
  DocumentDetail: { component: DocumentDetailScreen, roles: ['learner', 'admin'] },
  DocumentQueue: { component: DocumentQueueScreen, roles: ['admin'], path: 'document-queue' },
  DocumentReview: { component: DocumentReviewScreen, roles: ['admin'] },
  DocumentTypes: { component: DocumentTypesScreen, roles: ['admin'], path: 'document-types' },
  DocumentTypeForm: { component: DocumentTypeFormScreen, roles: ['admin'] },
  LearnerDocuments: {
    component: LearnerDocumentsScreen,
    roles: ['admin'],
    path: 'enrolments/:enrolmentId/documents',
  },
};
