import type { ReactElement } from 'react';
import { useHasStartupFinished } from '@/app/notifications/useHasStartupFinished';
import type { SessionOwner } from '@/domain/schedule/queries';
import { useSchedule } from './useSchedule';

function ScheduleSubscription({ owner }: { owner: SessionOwner }): null {
  useSchedule(owner);
  return null;
}

/** Caches the schedule once the first screen has loaded, so that it opens offline without a prior visit. */
export function SchedulePrefetch({ owner }: { owner: SessionOwner }): ReactElement | null {
  return useHasStartupFinished() ? <ScheduleSubscription owner={owner} /> : null;
}
