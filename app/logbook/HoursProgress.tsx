import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import type { WorkplaceHours } from './useWorkplaceHours';

interface HoursProgressProps {
  hours: WorkplaceHours;
  title?: string;
}

export function HoursProgress({ hours, title }: HoursProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatHours } = useFormatters();
  const { approvedMinutes, pendingMinutes, requiredMinutes } = hours;
  const percentPerMinute = 100 / Math.max(requiredMinutes, 1);
  const figure = (
    <Text variant="secondary">
      <Text variant="figure" color="figure">
        {formatHours(approvedMinutes)}
      </Text>{' '}
      {t(title ? 'logbook.ofRequiredApproved' : 'logbook.ofRequired', {
        hours: formatHours(requiredMinutes),
      })}
    </Text>
  );
  return (
    <Stack gap={spacing.small}>
      <Row justify="space-between" gap={spacing.tiny} wrap>
        {title ? <Text variant="bodyStrong">{title}</Text> : figure}
        {pendingMinutes > 0 && (
          <StatusChip
            tone="warning"
            label={t('logbook.pendingDuration', { duration: formatDuration(pendingMinutes) })}
          />
        )}
      </Row>
      {!!title && figure}
      <ProgressBar
        label={t('logbook.workplaceHours')}
        color="figure"
        percent={approvedMinutes * percentPerMinute}
        pendingPercent={pendingMinutes * percentPerMinute}
      />
    </Stack>
  );
}
