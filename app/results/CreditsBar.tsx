import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ProgressBar';
import { calculateCompletionPercent } from '@/domain/learning/completion';

interface CreditsBarProps {
  earned: number;
  required: number;
  hasCaption?: boolean;
}

export function CreditsBar({ earned, required, hasCaption = true }: CreditsBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('results.creditsEarned')}
      percent={calculateCompletionPercent(earned, required)}
      color={earned >= required ? 'success' : 'accent'}
      caption={hasCaption ? t('results.earnedOfRequired', { earned, count: required }) : undefined}
    />
  );
}
