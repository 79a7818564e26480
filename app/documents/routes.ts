import type { RouteTable } from '@/app/navigation/RouteTable';

export type DocumentsParamList = {
  Documents: undefined;
  DocumentQueue: undefined;
  DocumentReview: { documentId: string };
  DocumentTypes: undefined;
  LearnerDocuments: { enrolmentId: string };
};

export const documentsRoutes: Partial<RouteTable<DocumentsParamList>> = {};
