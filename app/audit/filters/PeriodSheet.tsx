import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { DateTimeInput } from '@/components/form/DateTimeInput';
import { Stack } from '@/components/Stack';
import { useToday } from '@/contexts/useNow';
import type { Period } from '@/domain/audit/queries';
import { addCalendarDays, countDaysBetween, DAYS_PER_WEEK } from '@/domain/common/time';

const PRESET_DAY_COUNTS = [1, DAYS_PER_WEEK, 30];

interface PeriodSheetProps {
  onSelect: (period: Period) => void;
  onDismiss: () => void;
}

function createPeriodUntil(toDate: string, dayCount: number): Period {
  return { fromDate: addCalendarDays(toDate, 1 - dayCount), toDate };
}

export function PeriodSheet({ onSelect, onDismiss }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState(createPeriodUntil(today, DAYS_PER_WEEK));
  const { fromDate, toDate } = period;
  return (
    <BottomSheet title={t('audit.filters.period')} onDismiss={onDismiss}>
      <Stack>
        <FilterChips
          options={PRESET_DAY_COUNTS.map((dayCount) => ({
            value: dayCount,
            label: dayCount === 1 ? t('common.today') : t('audit.filters.lastDays', { dayCount }),
          }))}
          value={toDate === today ? countDaysBetween(fromDate, toDate) + 1 : 0}
          onChange={(dayCount) => setPeriod(createPeriodUntil(today, dayCount))}
        />
        <DateTimeInput
          mode="date"
          label={t('audit.filters.fromDate')}
          value={fromDate}
          maximumDate={toDate}
          onChange={(date) => setPeriod({ fromDate: date, toDate })}
        />
        <DateTimeInput
          mode="date"
          label={t('audit.filters.toDate')}
          value={toDate}
          minimumDate={fromDate}
          maximumDate={today}
          onChange={(date) => setPeriod({ fromDate, toDate: date })}
        />
        <Button label={t('audit.filters.apply')} onPress={() => onSelect(period)} />
      </Stack>
    </BottomSheet>
  );
}
