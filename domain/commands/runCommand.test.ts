import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { buildLogEntry, submitTestEntry } from '@/tests/support/builders/logbook';
import { createTestServer, NOW } from '@/tests/support/testServer';

const { learner, mentor } = sampleUserByRole;
let server;

beforeEach(async () => {
  server = await createTestServer();
});

describe('runCommand', () => {
  it('applies a repeated commandId once', async () => {
    const entry = buildLogEntry();
    await server.runCommand(learner, 'submitLogEntry', entry, 'command1');
    const writesAfterFirstRun = server.database.exportWrites();
    await server.runCommand(learner, 'submitLogEntry', entry, 'command1');
    expect(server.database.exportWrites()).toEqual(writesAfterFirstRun);
  });

  it("keeps different users' commandIds apart", async () => {
    const { riaan } = sampleLearners;
    await server.runCommand(learner, 'submitLogEntry', buildLogEntry(), 'command1');
    await server.runCommand(
      riaan,
      'submitLogEntry',
      buildLogEntry({ enrolmentId: getSampleEnrolmentId(riaan) }),
      'command1',
    );
    expect(await server.listDocuments('logEntries')).toHaveLength(2);
  });

  it('commits a pending audit event with the writes', async () => {
    const entry = await submitTestEntry(server);
    expect(await server.listDocuments('pendingAuditEvents')).toMatchObject([
      {
        actorId: learner.id,
        action: 'logbook.entry_submitted',
        entityId: entry.id,
        at: NOW.toISOString(),
      },
    ]);
  });

  it('refuses a role that the command does not list', async () => {
    await expect(
      server.runCommand(mentor, 'submitLogEntry', buildLogEntry()),
    ).rejects.toMatchObject({ code: 'common.permission_denied' });
  });

  it.each(['unknownCommand', 'constructor'])('refuses the command name %s', async (name) => {
    await expect(server.runCommand(learner, name, {})).rejects.toMatchObject({
      code: 'common.invalid_input',
    });
  });

  it('names the invalid field of an input', async () => {
    await expect(submitTestEntry(server, { date: '2027-02-30' })).rejects.toThrow(
      'date: invalid_format',
    );
  });

  it('ignores input fields that the schema does not declare', async () => {
    const entry = await submitTestEntry(server, { status: 'approved', minutes: 9999 });
    expect(await server.getDocument('logEntries', entry.id)).toMatchObject({
      status: 'pending',
      minutes: 240,
    });
  });

  it("does not write over another provider's document", async () => {
    await server.setDocument('logEntries', { id: 'entry1', providerId: 'other-provider' });
    await expect(submitTestEntry(server, { id: 'entry1' })).rejects.toMatchObject({
      code: 'common.not_found',
    });
  });
});
