import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/DetailRow';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/components/useFormatters';
import type { LearnerDocument } from '@/domain/documents/types';

export function DocumentDetails({ document }: { document: LearnerDocument }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimestampDate } = useFormatters();
  const { status, uploadedAt, reviewerName, expiresOn } = document;
  const reviewerLabel = t(status === 'rejected' ? 'documents.rejectedBy' : 'documents.verifiedBy');
  return (
    <RowGroup>
      <DetailRow label={t('documents.uploadDate')} value={formatTimestampDate(uploadedAt)} />
      {reviewerName !== null && <DetailRow label={reviewerLabel} value={reviewerName} />}
      {expiresOn !== null && (
        <DetailRow label={t('documents.expiryDate')} value={formatDate(expiresOn)} />
      )}
    </RowGroup>
  );
}
