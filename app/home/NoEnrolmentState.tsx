import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';

export function NoEnrolmentState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="school-outline"
      title={t('home.noEnrolmentTitle')}
      message={t('home.noEnrolmentMessage')}
    />
  );
}
