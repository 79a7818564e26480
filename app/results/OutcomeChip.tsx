import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/StatusChip';
import type { Outcome } from '@/domain/results/types';

export const OUTCOME_APPEARANCES = {
  competent: { tone: 'success', icon: 'check' },
  not_yet_competent: { tone: 'error', icon: 'refresh' },
} as const;

export function OutcomeChip({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip {...OUTCOME_APPEARANCES[outcome]} label={t(`results.outcomes.${outcome}`)} />;
}
