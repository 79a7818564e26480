import type { AttendanceStatus } from '@/domain/attendance/types';
import { createTimestamp } from '@/domain/common/time';
import { getSeriesSessionId } from '@/domain/schedule/createSessions';
import { getSampleEnrolmentId } from './enrolments';
import { addWeeks, getSampleSeries, PAST_WEEK_COUNT, type SampleSeries } from './schedule';
import { createCommandStep, getTimestampBefore, type SampleStep } from './steps';
import { sampleLearners, sampleUserByRole } from './users';

const { facilitator } = sampleUserByRole;

/** The learners of one register who were not present, by user id. */
type Exceptions = Record<string, AttendanceStatus>;

// Last week's session has no register, so that Today and Overview show one as overdue.
const ENGINES_REGISTERS: Exceptions[] = [
  {},
  { sipho: 'absent', kagiso: 'late' },
  { sipho: 'absent', kagiso: 'absent', riaan: 'absent' },
  { thandi: 'excused' },
];
const BRAKES_REGISTERS: Exceptions[] = [
  { lerato: 'late' },
  {},
  { sipho: 'absent', kagiso: 'absent', thandi: 'absent' },
  { renee: 'absent', thandi: 'excused' },
  { sipho: 'absent' },
];
const COOLING_REGISTERS: Exceptions[] = [
  { ayanda: 'absent' },
  { riaan: 'late', lerato: 'absent' },
  { lerato: 'absent' },
  { sipho: 'absent' },
  { sipho: 'late', priya: 'absent' },
  { thandi: 'late', kagiso: 'absent' },
];

function createRegisterSteps({ id, details }: SampleSeries, registers: Exceptions[]): SampleStep[] {
  return registers.map((exceptions, weekIndex) =>
    createCommandStep(
      createTimestamp(addWeeks(details.date, weekIndex), details.endTime),
      facilitator,
      'submitRegister',
      {
        sessionId: getSeriesSessionId(id, weekIndex),
        marks: Object.values(sampleLearners).map((learner) => ({
          enrolmentId: getSampleEnrolmentId(learner),
          status: exceptions[learner.id] ?? 'present',
        })),
      },
    ),
  );
}

export function createAttendanceSteps(now: Date): SampleStep[] {
  const { engines, brakes, cooling } = getSampleSeries(now);
  return [
    ...createRegisterSteps(engines, ENGINES_REGISTERS),
    ...createRegisterSteps(brakes, BRAKES_REGISTERS),
    ...createRegisterSteps(cooling, COOLING_REGISTERS),
    createCommandStep(getTimestampBefore(now, 4, '08:15'), facilitator, 'editRegister', {
      sessionId: getSeriesSessionId(cooling.id, PAST_WEEK_COUNT - 1),
      marks: [
        {
          enrolmentId: getSampleEnrolmentId(sampleLearners.priya),
          previousStatus: 'absent',
          status: 'excused',
        },
      ],
      reason: 'Brought a clinic note',
    }),
  ];
}
