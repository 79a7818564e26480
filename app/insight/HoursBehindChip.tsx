import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/StatusChip';
import { useFormatters } from '@/components/useFormatters';
import { MINUTES_PER_HOUR } from '@/domain/common/time';

/** Renders nothing when minutes is 0. */
export function HoursBehindChip({ minutes }: { minutes: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (minutes === 0) {
    return null;
  }
  const hours = formatNumber(Math.ceil(minutes / MINUTES_PER_HOUR));
  return (
    <StatusChip tone="warning" icon="clock-outline" label={t('insight.reasons.hours', { hours })} />
  );
}
