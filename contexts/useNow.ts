import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getCalendarDate, type CalendarDate } from '@/domain/common/time';
import { useServices } from './ServicesContext';

const TICK_INTERVAL_MS = 60_000;

/** Updates each minute and on return to the foreground, so a screen left open follows the day. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);
  return now;
}

export function useToday(): CalendarDate {
  return getCalendarDate(useNow());
}
