import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/components/useFormatters';
import { isRenewalDue, type DocumentState } from '@/domain/documents/documentStatus';

/** Returns a function that describes a document's state in one line. */
export function useChecklistText(): (state: DocumentState) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function describeValidity(state: DocumentState): string {
    const { status, expiresOn } = state;
    if (expiresOn === null) {
      return t('documents.noExpiry');
    }
    const date = formatDate(expiresOn);
    if (status === 'expired') {
      return t('documents.expiredOn', { date });
    }
    return t(isRenewalDue(state) ? 'documents.renewBy' : 'documents.validUntil', { date });
  }

  return (state) => {
    const { status, renewalStatus } = state;
    if (status !== 'verified' && status !== 'expired') {
      return t(`documents.descriptions.${status}`);
    }
    const validity = describeValidity(state);
    return renewalStatus ? t(`documents.renewals.${renewalStatus}`, { validity }) : validity;
  };
}
