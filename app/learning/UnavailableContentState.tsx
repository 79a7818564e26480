import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';

export function UnavailableContentState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="neutral"
      title={t('learning.unavailableTitle')}
      message={t('learning.unavailableMessage')}
    />
  );
}
