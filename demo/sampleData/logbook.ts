import { splitIntoBatches } from '@/domain/common/arrays';
import { createTimestamp, getWeekdayIndex, type CalendarDate } from '@/domain/common/time';
import type { LogEntryInput } from '@/domain/logbook/schemas';
import type { User } from '@/domain/people/types';
import { getSampleEnrolmentId, getSamplePlacement } from './enrolments';
import { sampleModules } from './modules';
import { SAMPLE_COHORT_AGE_DAYS } from './provider';
import { createCommandStep, getDateBefore, type SampleStep } from './steps';
import { sampleLearners } from './users';

const { routineServices, componentReplacement, driveTrainRepairs } = sampleModules;
const SATURDAY_INDEX = 5;
const PUBLIC_HOLIDAYS = '01-01 03-21 04-27 05-01 06-16 08-09 09-24 12-16 12-25 12-26'.split(' ');
const ENTRIES_PER_SIGN_OFF = 5;

const JOBS = [
  { task: 'Clutch replacement', module: componentReplacement },
  { task: 'Major service', module: routineServices },
  { task: 'Injector testing', module: routineServices },
  { task: 'Wheel bearings', module: componentReplacement },
  { task: 'Road test', module: driveTrainRepairs },
  { task: 'Gearbox rebuild', module: driveTrainRepairs },
  { task: 'Gearbox removal', module: driveTrainRepairs },
  { task: 'Oil and filter change', module: routineServices },
  { task: 'Alternator replacement', module: componentReplacement },
  { task: 'Propshaft inspection', module: driveTrainRepairs },
  { task: 'Air dryer service', module: routineServices },
] as const;

interface LogbookOutline {
  learner: User;
  entryCount: number;
  /** The newest entries, which the mentor has not approved. */
  unapprovedCount: number;
  rejectedIndex?: number;
  firstJobIndex: number;
}

const LOGBOOK_OUTLINES: LogbookOutline[] = [
  {
    learner: sampleLearners.thandi,
    entryCount: 74,
    unapprovedCount: 3,
    rejectedIndex: 1,
    firstJobIndex: 0,
  },
  { learner: sampleLearners.riaan, entryCount: 72, unapprovedCount: 3, firstJobIndex: 4 },
  { learner: sampleLearners.ayanda, entryCount: 70, unapprovedCount: 0, firstJobIndex: 7 },
  { learner: sampleLearners.sipho, entryCount: 21, unapprovedCount: 0, firstJobIndex: 2 },
  { learner: sampleLearners.lerato, entryCount: 69, unapprovedCount: 0, firstJobIndex: 9 },
  { learner: sampleLearners.priya, entryCount: 72, unapprovedCount: 1, firstJobIndex: 5 },
  { learner: sampleLearners.kagiso, entryCount: 34, unapprovedCount: 2, firstJobIndex: 3 },
  { learner: sampleLearners.renee, entryCount: 69, unapprovedCount: 0, firstJobIndex: 8 },
];

/** Newest first, from yesterday. */
function listWorkingDates(now: Date): CalendarDate[] {
  return Array.from({ length: SAMPLE_COHORT_AGE_DAYS }, (_, index) =>
    getDateBefore(now, index + 1),
  ).filter(
    (date) => getWeekdayIndex(date) < SATURDAY_INDEX && !PUBLIC_HOLIDAYS.includes(date.slice(5)),
  );
}

function createEntryInput(learner: User, date: CalendarDate, jobIndex: number): LogEntryInput {
  const { task, module } = JOBS[jobIndex % JOBS.length] ?? JOBS[0];
  const { workplace, mentor } = getSamplePlacement(learner);
  return {
    id: `${learner.id}-${date}`,
    enrolmentId: getSampleEnrolmentId(learner),
    date,
    startTime: '07:30',
    endTime: '16:30',
    breakMinutes: 60,
    task,
    workplace,
    moduleId: module.id,
    mentorId: mentor.id,
  };
}

function createLearnerSteps(outline: LogbookOutline, workingDates: CalendarDate[]): SampleStep[] {
  const { learner, entryCount, unapprovedCount, rejectedIndex, firstJobIndex } = outline;
  const { mentor } = getSamplePlacement(learner);
  const entries = workingDates
    .slice(0, entryCount)
    .map((date, index) => createEntryInput(learner, date, firstJobIndex + index));

  const submissionSteps = entries.map((entry) =>
    createCommandStep(createTimestamp(entry.date, '16:40'), learner, 'submitLogEntry', entry),
  );
  const approvalSteps = splitIntoBatches(entries.slice(unapprovedCount), ENTRIES_PER_SIGN_OFF).map(
    (batch) =>
      createCommandStep(createTimestamp(batch[0].date, '17:15'), mentor, 'approveLogEntries', {
        entryIds: batch.map((entry) => entry.id),
      }),
  );
  const rejectionSteps = entries
    .filter((_, index) => index === rejectedIndex)
    .map((entry) =>
      createCommandStep(createTimestamp(entry.date, '17:20'), mentor, 'rejectLogEntries', {
        entryIds: [entry.id],
        reason: 'You left at 15:00 that day. Please correct the end time.',
      }),
    );
  return [...submissionSteps, ...approvalSteps, ...rejectionSteps];
}

export function createLogbookSteps(now: Date): SampleStep[] {
  const workingDates = listWorkingDates(now);
  return LOGBOOK_OUTLINES.flatMap((outline) => createLearnerSteps(outline, workingDates));
}
