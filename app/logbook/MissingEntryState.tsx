import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';

export function MissingEntryState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="clock-remove-outline"
      tone="neutral"
      title={t('logbook.missingTitle')}
      message={t('logbook.missingMessage')}
    />
  );
}
