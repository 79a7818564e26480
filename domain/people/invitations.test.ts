import { sampleCohort, sampleProgramme } from '@/demo/sampleData/provider';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import { buildNewEnrolment } from '@/tests/support/builders/enrolments';
import {
  buildInvitation,
  inviteTestUser,
  mockAccountGateway,
} from '@/tests/support/builders/people';
import { createTestServer, NOW } from '@/tests/support/testServer';
import { runAccountEffects } from './accountEffects';
import { buildIncompleteAccountsQuery, buildPeopleQuery } from './queries';

const { admin, learner } = sampleUserByRole;
const IDENTITY_NUMBER = '0403125800089';
let server, gateway;

beforeEach(async () => {
  server = await createTestServer();
  gateway = mockAccountGateway(server);
});

async function retrySetup(user) {
  await server.runCommand(admin, 'retryAccountSetup', { userIds: [user.id] });
  return server.getDocument('users', user.id);
}

describe('inviteUser', () => {
  it('stores the email in lower case without spaces', async () => {
    const user = await inviteTestUser(server, { email: ' Tshego@Example.ORG ' });
    expect(user.email).toBe('tshego@example.org');
  });

  it('records when the invitation was sent', async () => {
    expect(await inviteTestUser(server)).toMatchObject({
      accountStatus: 'ready',
      invitedAt: NOW.toISOString(),
    });
  });

  it('enrols the learner in the same command', async () => {
    expect(await inviteTestUser(server, { enrolment: buildNewEnrolment() })).toMatchObject({
      programmeIds: [sampleProgramme.id],
      cohortIds: [sampleCohort.id],
    });
  });

  it('refuses an enrolment for a staff member', async () => {
    await expect(
      inviteTestUser(server, { role: 'mentor', enrolment: buildNewEnrolment() }),
    ).rejects.toMatchObject({ code: 'enrolments.not_learner' });
  });

  it.each([admin.providerId, 'other-provider'])(
    'refuses an email of a user of %s',
    async (providerId) => {
      await server.updateDocument('users', learner.id, { providerId });
      await expect(
        inviteTestUser(server, { email: learner.email.toUpperCase() }),
      ).rejects.toMatchObject({ code: 'people.email_in_use' });
    },
  );

  it('stores the identity number, without its spaces, in userIdentities only', async () => {
    await inviteTestUser(server, {
      identityNumber: '040312 5800 089',
      enrolment: buildNewEnrolment(),
    });
    const writes = server.database
      .exportWrites()
      .filter((write) => JSON.stringify(write).includes(IDENTITY_NUMBER));
    expect(writes.map((write) => write.collection)).toEqual(['userIdentities']);
  });

  it('sends one invitation when the request is repeated', async () => {
    await server.runCommand(admin, 'inviteUser', buildInvitation(), 'command-1');
    await server.runCommand(admin, 'inviteUser', buildInvitation(), 'command-1');
    expect(gateway.sendInvitation).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Renée Jacobs', 'renee j'],
    ['Tšhego Muḓau', 'TSHEGO M'],
    ['Tšhego Muḓau', 'mudau'],
    ['Tšhego Muḓau', 'Muḓ'],
    ["Sean O'Neil", 'oneil'],
    ["Sean O'Neil", 'O’Ne'],
  ])('finds %s by the search text %s', async (fullName, searchText) => {
    await inviteTestUser(server, { fullName });
    const users = await server.database.listDocuments(buildPeopleQuery({ searchText }));
    expect(users.map((user) => user.fullName)).toEqual([fullName]);
  });
});

describe.each(['syncAuthAccount', 'sendInvitation'])('after a failure of %s', (methodName) => {
  let user;

  beforeEach(async () => {
    gateway[methodName].mockRejectedValueOnce(new Error('connection refused'));
    user = await inviteTestUser(server);
  });

  it('keeps the user, with the invitation pending', () => {
    expect(user).toMatchObject({ accountStatus: 'invitation_pending', invitedAt: null });
  });

  it('completes the account on a retry', async () => {
    expect(await retrySetup(user)).toMatchObject({
      accountStatus: 'ready',
      invitedAt: NOW.toISOString(),
    });
  });

  it('sends the pending invitation with a change of role', async () => {
    await server.runCommand(admin, 'setUserRole', { userId: user.id, role: 'mentor' });
    expect((await server.getDocument('users', user.id)).invitedAt).toBe(NOW.toISOString());
  });

  it('sends no invitation once the user is deactivated', async () => {
    await server.runCommand(admin, 'deactivateUser', { userId: user.id, reason: 'Wrong person' });
    expect((await retrySetup(user)).invitedAt).toBeNull();
  });
});

describe('account effects', () => {
  it('sends no password link when another Auth account has the email', async () => {
    gateway.syncAuthAccount.mockResolvedValue('email_in_use');
    expect((await inviteTestUser(server)).accountStatus).toBe('email_in_use');
    expect(gateway.sendInvitation).not.toHaveBeenCalled();
  });

  it('sends nothing when a ready account is retried', async () => {
    await retrySetup(learner);
    expect(gateway.sendInvitation).not.toHaveBeenCalled();
  });

  it('sends another invitation on resendInvitation', async () => {
    await server.runCommand(admin, 'resendInvitation', { userId: learner.id });
    expect(gateway.sendInvitation).toHaveBeenCalledTimes(1);
  });

  it('leaves the remaining invitations pending once the signal is aborted', async () => {
    const learners = Object.values(sampleLearners);
    for (const { id } of learners) {
      await server.updateDocument('users', id, { accountStatus: 'invitation_pending' });
    }
    const controller = new AbortController();
    gateway.sendInvitation.mockImplementation(async () => controller.abort());
    await runAccountEffects(
      learners.map(({ id }) => ({ userId: id })),
      { database: server.database, gateway, now: NOW, signal: controller.signal },
    );
    expect(await server.database.countDocuments(buildIncompleteAccountsQuery())).toBe(
      learners.length - 3,
    );
  });

  it('keeps the account pending when its role changes during the Auth call', async () => {
    const { assessor } = sampleUserByRole;
    gateway.syncAuthAccount.mockImplementationOnce(async () => {
      await server.runCommand(admin, 'setUserRole', { userId: assessor.id, role: 'facilitator' });
      return 'synced';
    });
    await server.runCommand(admin, 'setUserRole', { userId: assessor.id, role: 'mentor' });
    expect((await server.getDocument('users', assessor.id)).accountStatus).toBe('sync_pending');
  });
});
