import { AppError } from '@/domain/common/errors';
import { createTimestamp, getCalendarDate, getClockTime } from '@/domain/common/time';
import type { DocumentReader } from '@/domain/database/reader';
import { getModuleLabel } from '@/domain/logbook/getModuleLabel';
import type { SessionDetails } from './schemas';
import type { Session } from './types';

type SessionTimes = Pick<SessionDetails, 'date' | 'startTime' | 'endTime'>;

export function getSessionTimes({ start, end }: Session): SessionTimes {
  return {
    date: getCalendarDate(start),
    startTime: getClockTime(start),
    endTime: getClockTime(end),
  };
}

export function getSessionDetails(session: Session): SessionDetails {
  const { type, title, moduleId, venue, facilitatorId } = session;
  return { type, title, moduleId, venue, facilitatorId, ...getSessionTimes(session) };
}

export function createTimeFields({
  date,
  startTime,
  endTime,
}: SessionTimes): Pick<Session, 'start' | 'end'> {
  return { start: createTimestamp(date, startTime), end: createTimestamp(date, endTime) };
}

export async function loadModuleFields(
  reader: DocumentReader,
  moduleId: string | null,
  programmeId: string,
): Promise<Pick<Session, 'moduleId' | 'moduleTitle'>> {
  if (!moduleId) {
    return { moduleId: null, moduleTitle: null };
  }
  const module = await reader.getDocument('modules', moduleId);
  if (module?.programmeId !== programmeId) {
    throw new AppError(
      'schedule.module_unavailable',
      `moduleId ${moduleId} is not in programmeId ${programmeId}`,
    );
  }
  return { moduleId, moduleTitle: getModuleLabel(module) };
}
