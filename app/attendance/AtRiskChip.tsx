import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/StatusChip';

export function AtRiskChip(): ReactElement {
  const { t } = useTranslation();
  return <StatusChip tone="error" icon="alert" label={t('attendance.atRisk')} />;
}
