import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import { createServerWithDocumentTypes } from '@/tests/support/builders/documents';
import { scheduleSession } from '@/tests/support/builders/schedule';

// Few users, sessions and dates, so that random steps often concern the same record.
export const LEARNERS = [sampleLearners.thandi, sampleLearners.riaan];
export const PHONE_USERS = [...LEARNERS, sampleUserByRole.facilitator];
export const DATES = ['2026-12-31', '2027-01-06', '2027-01-07'];
export const SESSION_IDS = DATES.map((date) => `session-${date}`);

/** Returns the writes that every schedule starts from. */
export async function createInitialWrites() {
  const server = await createServerWithDocumentTypes();
  for (const [index, date] of DATES.entries()) {
    await scheduleSession(server, { sessionId: SESSION_IDS[index], date });
  }
  return server.database.exportWrites();
}
