import * as fc from 'fast-check';
import { createInitialWrites } from './support/fixtures';
import { runSchedule } from './support/runSchedule';
import { scheduleArbitrary } from './support/schedules';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 300);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = 180_000 + RUN_COUNT * 1_000;

const EXPECTED_AUDIT_ACTIONS = [
  'attendance.register_conflict',
  'attendance.register_edited',
  'attendance.register_submitted',
  'documents.rejected',
  'documents.uploaded',
  'documents.verified',
  'learning.lesson_completed',
  'logbook.entry_submitted',
  'portfolio.assessed',
  'portfolio.submitted',
  'results.result_recorded',
  'signOff.entry_approved',
  'signOff.entry_rejected',
];

let initialWrites;

beforeAll(async () => {
  initialWrites = await createInitialWrites();
  jest.useFakeTimers();
  // The app logs each cache write that full storage refuses.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterAll(() => jest.useRealTimers());

describe('random schedules of work and faults', () => {
  it(
    'keep every invariant',
    async () => {
      const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
        await runSchedule(schedule, initialWrites);
        jest.clearAllMocks();
      });
      await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true });
    },
    TIMEOUT_MS,
  );

  it('reach every kind of work', async () => {
    const auditActions = new Set();
    for (const schedule of await fc.sample(scheduleArbitrary, { numRuns: 30, seed: 1 })) {
      const server = await runSchedule(schedule, initialWrites);
      (await server.listDocuments('auditEvents')).forEach(({ action }) => auditActions.add(action));
    }
    expect([...auditActions]).toEqual(expect.arrayContaining(EXPECTED_AUDIT_ACTIONS));
  });
});
