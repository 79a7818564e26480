import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/FilterChips';
import type { SessionOwner } from '@/domain/schedule/queries';
import { SessionListScreen, type SessionListScreenProps } from './SessionListScreen';
import { SCHEDULE_PERIODS, useSchedule, type SchedulePeriod } from './useSchedule';

interface StaffScheduleProps extends Omit<SessionListScreenProps, 'query' | 'empty'> {
  owner: SessionOwner;
  emptyMessage: string;
}

/** A schedule that also lists past sessions, through which staff reach earlier registers. */
export function StaffSchedule({
  owner,
  emptyMessage,
  header,
  ...screenProps
}: StaffScheduleProps): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<SchedulePeriod>('upcoming');
  const sessionsQuery = useSchedule(owner, period);
  const periodOptions = SCHEDULE_PERIODS.map((value) => ({
    value,
    label: t(`schedule.periods.${value}`),
  }));
  return (
    <SessionListScreen
      {...screenProps}
      query={sessionsQuery}
      header={
        <>
          {header}
          <FilterChips options={periodOptions} value={period} onChange={setPeriod} />
        </>
      }
      empty={
        period === 'past'
          ? {
              icon: 'history',
              title: t('schedule.pastEmptyTitle'),
              message: t('schedule.pastEmptyMessage'),
            }
          : {
              icon: 'calendar-blank-outline',
              title: t('schedule.emptyTitle'),
              message: emptyMessage,
            }
      }
    />
  );
}
