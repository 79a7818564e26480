import { sampleCohort } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import {
  addFacilitator,
  buildSessionsInput,
  scheduleSession,
} from '@/tests/support/builders/schedule';
import { createTestServer } from '@/tests/support/testServer';

let server;

beforeEach(async () => {
  server = await createTestServer();
});

describe('createSessions', () => {
  it('stores South African times as UTC timestamps', async () => {
    await scheduleSession(server, { startTime: '01:00', endTime: '03:30' });
    expect(await server.listDocuments('sessions')).toMatchObject([
      { start: '2027-01-07T23:00:00.000Z', end: '2027-01-08T01:30:00.000Z', seriesId: null },
    ]);
  });

  it.each([
    ['2027-01-21', ['2027-01-08', '2027-01-15']],
    ['2027-01-22', ['2027-01-08', '2027-01-15', '2027-01-22']],
  ])('repeats weekly until %s inclusive', async (repeatUntil, expectedDates) => {
    await scheduleSession(server, { repeatUntil });
    expect(await server.listDocuments('sessions')).toMatchObject(
      expectedDates.map((date) => ({ start: `${date}T08:30:00.000Z` })),
    );
  });

  it('adds the cohort to the cohortIds of the facilitator', async () => {
    const { id } = await addFacilitator(server);
    await scheduleSession(server, { facilitatorId: id });
    expect(await server.getDocument('users', id)).toMatchObject({ cohortIds: [sampleCohort.id] });
  });

  it.each([
    ['an endTime equal to startTime', { endTime: '10:30' }, 'common.invalid_input'],
    ['a repeatUntil before the date', { repeatUntil: '2027-01-07' }, 'common.invalid_input'],
    ['a series of 54 sessions', { repeatUntil: '2028-01-14' }, 'common.invalid_input'],
    ['a date that does not exist', { date: '2027-02-30' }, 'common.invalid_input'],
    [
      'a mentor as facilitator',
      { facilitatorId: sampleUserByRole.mentor.id },
      'schedule.facilitator_unavailable',
    ],
    ['a module outside the programme', { moduleId: 'welding' }, 'schedule.module_unavailable'],
  ])('refuses %s', async (_, overrides, code) => {
    await expect(scheduleSession(server, overrides)).rejects.toMatchObject({ code });
  });

  it('refuses a deactivated facilitator', async () => {
    const { id } = await addFacilitator(server, { active: false });
    await expect(scheduleSession(server, { facilitatorId: id })).rejects.toMatchObject({
      code: 'schedule.facilitator_unavailable',
    });
  });

  it('refuses to overwrite an existing session', async () => {
    await scheduleSession(server);
    await expect(scheduleSession(server)).rejects.toMatchObject({
      code: 'schedule.already_created',
    });
  });

  it('refuses a facilitator as actor', async () => {
    await expect(
      server.runCommand(sampleUserByRole.facilitator, 'createSessions', buildSessionsInput()),
    ).rejects.toMatchObject({ code: 'common.permission_denied' });
  });
});
