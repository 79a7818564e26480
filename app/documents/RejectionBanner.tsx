import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { LearnerDocument } from '@/domain/documents/types';

/** Renders nothing unless document was rejected. */
export function RejectionBanner({
  document,
}: {
  document: LearnerDocument | null | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  return document?.note ? (
    <Banner tone="error" title={t('documents.rejectionTitle')} message={document.note} />
  ) : null;
}
