import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { combineLoadables } from '@/contexts/data/loadables';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useToday } from '@/contexts/useNow';
import { getCopyStatus } from '@/domain/documents/documentStatus';
import { DocumentDetails } from './DocumentDetails';
import { DocumentStatusChip } from './DocumentStatusChip';
import { RejectionBanner } from './RejectionBanner';
import { ReviewForm } from './ReviewForm';
import { ReviewSubject } from './ReviewSubject';
import { useReview } from './useReview';

export function DocumentReviewScreen({ route }: RouteProps<'DocumentReview'>): ReactElement {
  const { documentId, isFromQueue = false } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const review = useReview(documentId, isFromQueue);
  const documentQuery = useRequiredDocument('learnerDocuments', documentId, { isLive: true });
  const typeQuery = useRequiredDocument('documentTypes', documentQuery.data?.typeId);
  const query = combineLoadables({ document: documentQuery, documentType: typeQuery });

  const { data } = query;
  const isAwaitingReview = data?.document.status === 'uploaded' && !data.document.superseded;
  if (data && (isAwaitingReview || review.isSaving)) {
    return (
      <ReviewForm
        document={data.document}
        validityMonths={data.documentType.validityMonths}
        review={review}
      />
    );
  }
  return (
    <Screen title={t('documents.review.title')} onRefresh={query.refetch}>
      <QueryState query={query} errorTitle={t('documents.documentLoadError')}>
        {({ document }) => (
          <>
            {document.superseded && <Banner tone="info" message={t('documents.errors.replaced')} />}
            <ReviewSubject document={document} />
            <DocumentStatusChip status={getCopyStatus(document, today)} />
            <RejectionBanner document={document} />
            <DocumentDetails document={document} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
