import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { enrolmentsCommands } from '@/domain/enrolments/commands';
import { programmesCommands } from '@/domain/programmes/commands';
import { mockAccountGateway } from '@/tests/support/builders/people';
import { createTestServerWithHistory } from '@/tests/support/testServer';
import { peopleCommands } from './commands';

const { admin, assessor, facilitator, learner, mentor } = sampleUserByRole;
let server;

beforeEach(async () => {
  server = await createTestServerWithHistory();
});

function setRole(user, role, actor = admin) {
  return server.runCommand(actor, 'setUserRole', { userId: user.id, role });
}

function deactivateAccount(user, actor = admin) {
  return server.runCommand(actor, 'deactivateUser', { userId: user.id, reason: 'Resigned' });
}

function completeEnrolment() {
  return server.runCommand(admin, 'changeEnrolmentStatus', {
    enrolmentId: getSampleEnrolmentId(learner),
    status: 'completed',
    date: '2027-01-08',
    reason: '',
  });
}

describe('administration commands', () => {
  it.each(Object.keys({ ...peopleCommands, ...programmesCommands, ...enrolmentsCommands }))(
    'refuses %s for every role but admin',
    async (name) => {
      for (const actor of [learner, facilitator, assessor, mentor]) {
        await expect(server.runCommand(actor, name, {})).rejects.toMatchObject({
          code: 'common.permission_denied',
        });
      }
    },
  );
});

describe('the last active admin', () => {
  it('cannot be deactivated', async () => {
    await expect(deactivateAccount(admin)).rejects.toMatchObject({ code: 'people.last_admin' });
  });

  it('cannot be demoted', async () => {
    await expect(setRole(admin, 'assessor')).rejects.toMatchObject({ code: 'people.last_admin' });
  });

  it('is not replaced by an admin of another provider', async () => {
    await server.updateDocument('users', assessor.id, {
      role: 'admin',
      providerId: 'other-provider',
    });
    await expect(deactivateAccount(admin)).rejects.toMatchObject({ code: 'people.last_admin' });
  });

  it('remains when two admins deactivate each other at once', async () => {
    await setRole(assessor, 'admin');
    const outcomes = await Promise.allSettled([
      deactivateAccount(assessor, admin),
      deactivateAccount(admin, assessor),
    ]);
    expect(outcomes.map((outcome) => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('setUserRole', () => {
  it('updates the claims without sending an invitation', async () => {
    const gateway = mockAccountGateway(server);
    await setRole(assessor, 'mentor');
    expect(gateway.syncAuthAccount.mock.calls).toMatchObject([
      [{ id: assessor.id, role: 'mentor' }],
    ]);
    expect(gateway.sendInvitation).not.toHaveBeenCalled();
  });

  it.each([learner, facilitator, mentor])('refuses a $role who has open work', async (user) => {
    await expect(setRole(user, 'assessor')).rejects.toMatchObject({
      code: `people.${user.role}_has_open_work`,
    });
  });

  it('does not give a new facilitator the cohort that they studied in', async () => {
    await completeEnrolment();
    await setRole(learner, 'facilitator');
    expect(await server.getDocument('users', learner.id)).toMatchObject({
      programmeIds: [],
      cohortIds: [],
    });
  });

  it('restores access to their enrolments when a user becomes a learner again', async () => {
    await completeEnrolment();
    await setRole(learner, 'mentor');
    await setRole(learner, 'learner');
    expect(await server.getDocument('users', learner.id)).toMatchObject({
      programmeIds: learner.programmeIds,
      cohortIds: learner.cohortIds,
    });
  });
});

describe('deactivation', () => {
  it('flags a mentor who has pending entries', async () => {
    await deactivateAccount(mentor);
    expect(await server.getDocument('users', mentor.id)).toMatchObject({
      active: false,
      hasEntriesToReassign: true,
    });
  });

  it('is undone by reactivateUser', async () => {
    await deactivateAccount(mentor);
    await server.runCommand(admin, 'reactivateUser', { userId: mentor.id });
    expect(await server.getDocument('users', mentor.id)).toEqual(mentor);
  });
});

describe('resetMfa', () => {
  it('is refused for the actor’s own account', async () => {
    await expect(server.runCommand(admin, 'resetMfa', { userId: admin.id })).rejects.toMatchObject({
      code: 'people.own_sign_in',
    });
  });
});
