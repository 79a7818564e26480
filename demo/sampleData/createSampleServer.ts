import { MemoryServer } from '@/demo/backend/MemoryServer';
import { appendPendingEvents } from '@/domain/audit/appendPendingEvents';
import type { RandomSource } from '@/domain/common/random';
import { setDocument, type Write } from '@/domain/database/writes';
import { createEmptySummary } from '@/domain/progress/summaries';
import { createAttendanceSteps } from './attendance';
import { createDocumentsSteps } from './documents';
import { createSampleEnrolment } from './enrolments';
import { createLearningSteps } from './learning';
import { createLogbookSteps } from './logbook';
import { sampleModules } from './modules';
import { createNotificationsSteps } from './notifications';
import { createPortfolioSteps } from './portfolio';
import { sampleCohort, sampleProgramme, sampleProvider } from './provider';
import { createResultsSteps } from './results';
import { createScheduleSteps } from './schedule';
import { sampleLearners, sampleUsers } from './users';

const STEP_FACTORIES = [
  createLearningSteps,
  createScheduleSteps,
  createAttendanceSteps,
  createLogbookSteps,
  createPortfolioSteps,
  createDocumentsSteps,
  createResultsSteps,
  createNotificationsSteps,
];

/** Returns the provider with its people, modules and enrolments, and no training records. */
export function createSampleSetupWrites(now: Date): Write[] {
  const enrolments = Object.values(sampleLearners).map((learner) =>
    createSampleEnrolment(learner, now),
  );
  return [
    setDocument('providers', sampleProvider),
    setDocument('programmes', sampleProgramme),
    setDocument('cohorts', sampleCohort),
    ...sampleUsers.map((user) => setDocument('users', user)),
    ...Object.values(sampleModules).map((module) => setDocument('modules', module)),
    ...enrolments.map((enrolment) => setDocument('enrolments', enrolment)),
    ...enrolments.map((enrolment) =>
      setDocument('progressSummaries', createEmptySummary(enrolment)),
    ),
  ];
}

/**
 * Replays the sample provider's history up to now through the real commands, so that its summaries,
 * notifications and audit events agree with its records. The audit events stay pending.
 */
export async function replaySampleHistory(now: Date, random: RandomSource): Promise<MemoryServer> {
  const server = new MemoryServer(random);
  await server.database.commitWrites(createSampleSetupWrites(now));
  const steps = STEP_FACTORIES.flatMap((createSteps) => createSteps(now))
    .filter((step) => step.at <= now.toISOString())
    .sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
  for (const step of steps) {
    await step.apply(server);
  }
  return server;
}

/** Returns the sample provider with its whole history and its audit chain. */
export async function createSampleServer(now: Date, random: RandomSource): Promise<MemoryServer> {
  const server = await replaySampleHistory(now, random);
  await appendPendingEvents(server.database, sampleProvider.id);
  return server;
}
