import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/components/useFormatters';
import { getCalendarDate, getClockTime } from '@/domain/common/time';
import type { Session } from '@/domain/schedule/types';

interface SessionFormatters {
  /** Practical: Brake systems */
  formatSessionTitle(session: Session): string;
  /** Today, or Fri 8 Jan */
  formatSessionDay(session: Session, now: Date): string;
  /** 10:30 – 13:00 */
  formatSessionTimes(session: Session): string;
}

export function useSessionFormatters(): SessionFormatters {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTimeRange } = useFormatters();
  return {
    formatSessionTitle: ({ type, title }) => `${t(`schedule.types.${type}`)}: ${title}`,
    formatSessionDay: ({ start }, now) => formatRelativeDay(getCalendarDate(start), now),
    formatSessionTimes: ({ start, end }) => formatTimeRange(getClockTime(start), getClockTime(end)),
  };
}
