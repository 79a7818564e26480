import { useProgress } from '@/app/home/useProgress';
import type { Loadable } from '@/components/Loadable';
import { mapLoadable } from '@/contexts/data/loadables';
import { MINUTES_PER_HOUR } from '@/domain/common/time';
import type { Enrolment } from '@/domain/enrolments/types';
import { calculatePendingMinutes } from '@/domain/logbook/logbookRows';
import { useLocalLogEntries } from './useLocalLogEntries';

export interface WorkplaceHours {
  approvedMinutes: number;
  /** Includes entries that are waiting to sync. */
  pendingMinutes: number;
  requiredMinutes: number;
}

export function useWorkplaceHours(enrolment: Enrolment): Loadable<WorkplaceHours> {
  const { queuedEntries } = useLocalLogEntries();
  return mapLoadable(useProgress(enrolment), ({ summary, programme }) => ({
    approvedMinutes: summary.approvedMinutes,
    pendingMinutes: calculatePendingMinutes(summary, queuedEntries),
    requiredMinutes: programme.wilHoursRequired * MINUTES_PER_HOUR,
  }));
}
