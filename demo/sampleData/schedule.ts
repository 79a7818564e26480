import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getCalendarDate,
  getWeekdayIndex,
  type CalendarDate,
} from '@/domain/common/time';
import { getSeriesSessionId } from '@/domain/schedule/createSessions';
import type { SessionDetails } from '@/domain/schedule/schemas';
import { sampleModules } from './modules';
import { sampleCohort } from './provider';
import { createCommandStep, getTimestampBefore, type SampleStep } from './steps';
import { sampleUserByRole } from './users';

const { admin, facilitator } = sampleUserByRole;
const { brakeSystems, coolingSystems, engineSystems, tools } = sampleModules;
const FRIDAY_INDEX = 4;
const FUTURE_WEEK_COUNT = 3;
/** Each weekly series has this many sessions before its most recent one. */
export const PAST_WEEK_COUNT = 5;

export interface SampleSeries {
  id: string;
  /** details.date is the date of the first session. */
  details: SessionDetails;
}

/** Returns the date dayOffset days from now, or the Friday before it when that is on a weekend. */
function getWorkingDate(now: Date, dayOffset: number): CalendarDate {
  const date = addCalendarDays(getCalendarDate(now), dayOffset);
  return addCalendarDays(date, Math.min(FRIDAY_INDEX - getWeekdayIndex(date), 0));
}

export function addWeeks(date: CalendarDate, weekCount: number): CalendarDate {
  return addCalendarDays(date, weekCount * DAYS_PER_WEEK);
}

/** Two series meet on today's weekday, so that demo mode has a register to take on any day. */
export function getSampleSeries(now: Date): Record<'engines' | 'brakes' | 'cooling', SampleSeries> {
  const firstDate = addWeeks(getCalendarDate(now), -PAST_WEEK_COUNT);
  const facilitatorId = facilitator.id;
  return {
    engines: {
      id: 'session-engines',
      details: {
        type: 'class',
        title: 'Engine systems',
        moduleId: engineSystems.id,
        date: firstDate,
        startTime: '14:00',
        endTime: '16:00',
        venue: 'Classroom B',
        facilitatorId,
      },
    },
    brakes: {
      id: 'session-brakes',
      details: {
        type: 'practical',
        title: 'Brake systems',
        moduleId: brakeSystems.id,
        date: firstDate,
        startTime: '10:30',
        endTime: '13:00',
        venue: 'Workshop 2',
        facilitatorId,
      },
    },
    cooling: {
      id: 'session-cooling',
      details: {
        type: 'practical',
        title: 'Cooling systems',
        moduleId: coolingSystems.id,
        date: addWeeks(getWorkingDate(now, -2), -PAST_WEEK_COUNT),
        startTime: '08:00',
        endTime: '12:00',
        venue: 'Workshop 1',
        facilitatorId,
      },
    },
  };
}

export function createScheduleSteps(now: Date): SampleStep[] {
  const series = getSampleSeries(now);
  const cohortId = sampleCohort.id;
  const plannedAt = getTimestampBefore(now, (PAST_WEEK_COUNT + 2) * DAYS_PER_WEEK, '09:00');
  return [
    ...Object.values(series).map(({ id, details }) =>
      createCommandStep(plannedAt, admin, 'createSessions', {
        sessionId: id,
        cohortId,
        plan: { details, repeatUntil: addWeeks(details.date, PAST_WEEK_COUNT + FUTURE_WEEK_COUNT) },
      }),
    ),
    createCommandStep(getTimestampBefore(now, 9, '11:20'), admin, 'createSessions', {
      sessionId: 'session-tools',
      cohortId,
      plan: {
        details: {
          type: 'assessment',
          title: 'Measuring tools',
          moduleId: tools.id,
          date: getWorkingDate(now, 3),
          startTime: '13:00',
          endTime: '15:30',
          venue: 'Assessment centre',
          facilitatorId: facilitator.id,
        },
        repeatUntil: null,
      },
    }),
    createCommandStep(getTimestampBefore(now, 1, '15:10'), admin, 'cancelSession', {
      sessionId: getSeriesSessionId(series.cooling.id, PAST_WEEK_COUNT + 1),
      scope: 'single',
      reason: 'Workshop 1 is closed for a safety inspection.',
    }),
  ];
}
