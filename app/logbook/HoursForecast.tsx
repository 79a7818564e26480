import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import { useToday } from '@/contexts/useNow';
import type { Enrolment } from '@/domain/enrolments/types';
import { forecastCompletionDate } from '@/domain/logbook/forecastCompletionDate';
import { useStoredLogEntries } from './useLogbookRows';
import type { WorkplaceHours } from './useWorkplaceHours';

interface HoursForecastProps {
  enrolment: Enrolment;
  hours: WorkplaceHours;
}

export function HoursForecast({ enrolment, hours }: HoursForecastProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatHours, formatMonthYear } = useFormatters();
  const completionDate = forecastCompletionDate({
    entries: useStoredLogEntries(enrolment).data ?? [],
    remainingMinutes: hours.requiredMinutes - hours.approvedMinutes - hours.pendingMinutes,
    enrolmentStartDate: enrolment.startDate,
    today: useToday(),
  });
  if (!completionDate) {
    return null;
  }
  return (
    <Row gap={spacing.small}>
      <Icon name="trending-up" size={20} color="textSecondary" />
      <Stack flex={1}>
        <Text variant="secondary">
          {t('logbook.forecast', {
            hours: formatHours(hours.requiredMinutes),
            month: formatMonthYear(completionDate),
          })}
        </Text>
      </Stack>
    </Row>
  );
}
