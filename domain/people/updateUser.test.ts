import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { removeDuplicates } from '@/domain/common/arrays';
import { buildUserUpdate, mockAccountGateway } from '@/tests/support/builders/people';
import { createTestServer, createTestServerWithHistory, NOW } from '@/tests/support/testServer';

const { admin, facilitator, learner, mentor } = sampleUserByRole;
const NEW_NAME = 'Alex Zwane';
let server;

function editUser(user, overrides) {
  return server.runCommand(admin, 'updateUser', buildUserUpdate(user, overrides));
}

async function listDistinctValues(collection, filters, field) {
  const documents = await server.database.listDocuments({ collection, filters });
  return removeDuplicates(documents.map((document) => document[field]));
}

describe('a rename', () => {
  beforeEach(async () => {
    server = await createTestServerWithHistory();
  });

  it.each(['enrolments', 'progressSummaries', 'mentorships'])(
    'updates learnerName in %s',
    async (collection) => {
      await editUser(learner, { fullName: NEW_NAME });
      expect(
        await listDistinctValues(collection, [['learnerId', '==', learner.id]], 'learnerName'),
      ).toEqual([NEW_NAME]);
    },
  );

  it.each(['users', 'enrolments', 'progressSummaries'])(
    'updates the search prefixes in %s',
    async (collection) => {
      await editUser(learner, { fullName: NEW_NAME });
      expect(
        await listDistinctValues(collection, [['searchPrefixes', 'array-contains', 'zwa']], 'id'),
      ).toHaveLength(1);
    },
  );

  it.each([
    ['learner', 'pending', NEW_NAME],
    ['learner', 'approved', learner.fullName],
    ['mentor', 'pending', NEW_NAME],
    ['mentor', 'approved', mentor.fullName],
  ])('of a %s leaves %s log entries with the name %s', async (role, status, expectedName) => {
    const user = sampleUserByRole[role];
    await editUser(user, { fullName: NEW_NAME });
    const filters = [
      [`${role}Id`, '==', user.id],
      ['status', '==', status],
    ];
    expect(await listDistinctValues('logEntries', filters, `${role}Name`)).toEqual([expectedName]);
  });

  it.each([
    ['evidence', 'submitted'],
    ['learnerDocuments', 'uploaded'],
  ])('updates learnerName in %s with status %s', async (collection, status) => {
    const records = await server.listDocuments(collection);
    const { id, learnerId } = records.find((record) => record.status === status);
    await editUser(await server.getDocument('users', learnerId), { fullName: NEW_NAME });
    expect((await server.getDocument(collection, id)).learnerName).toBe(NEW_NAME);
  });

  it('leaves an issued statement unchanged', async () => {
    const [statement] = await server.listDocuments('statements');
    await editUser(await server.getDocument('users', statement.learnerId), { fullName: NEW_NAME });
    expect(await server.getDocument('statements', statement.id)).toEqual(statement);
  });

  it('updates the mentors of an enrolment', async () => {
    await editUser(mentor, { fullName: NEW_NAME });
    const enrolment = await server.getDocument('enrolments', getSampleEnrolmentId(learner));
    expect(enrolment.mentors).toEqual([{ id: mentor.id, fullName: NEW_NAME }]);
  });

  it.each([
    ['>=', NEW_NAME],
    ['<', facilitator.fullName],
  ])('leaves sessions with start %s now with the name %s', async (operator, expectedName) => {
    await editUser(facilitator, { fullName: NEW_NAME });
    expect(
      await listDistinctValues(
        'sessions',
        [['start', operator, NOW.toISOString()]],
        'facilitatorName',
      ),
    ).toEqual([expectedName]);
  });
});

describe('a change of identity number', () => {
  beforeEach(async () => {
    server = await createTestServer();
    await editUser(learner, { identityNumber: 'A01234567' });
  });

  it('is audited without the number', async () => {
    const [event] = await server.listDocuments('pendingAuditEvents');
    expect(event.payload.details.identityNumberChanged).toBe(true);
    expect(JSON.stringify(event)).not.toContain('A01234567');
  });

  it('deletes the number when the field is cleared', async () => {
    await editUser(learner, { identityNumber: '' });
    expect(await server.database.getDocument('userIdentities', learner.id)).toBeNull();
  });
});

describe('a change of email', () => {
  const email = 'new.address@example.org';

  beforeEach(async () => {
    server = await createTestServer();
  });

  it('ends the sign-ins and the MFA enrolment of a staff member', async () => {
    await editUser(mentor, { email });
    expect(await server.getDocument('users', mentor.id)).toMatchObject({
      mfaEnrolled: false,
      mfaResetAt: NOW.getTime() / 1000,
    });
  });

  it('audits the MFA reset as an event of its own', async () => {
    await editUser(mentor, { email });
    expect(await listDistinctValues('pendingAuditEvents', [], 'action')).toContain(
      'people.mfa_reset',
    );
  });

  it('invites the new address', async () => {
    const gateway = mockAccountGateway(server);
    await editUser(mentor, { email });
    expect(gateway.sendInvitation.mock.calls).toMatchObject([
      [{ email }, { id: admin.providerId }],
    ]);
  });

  it('is refused for the actor’s own account', async () => {
    await expect(editUser(admin, { email })).rejects.toMatchObject({ code: 'people.own_sign_in' });
  });

  it('is refused when another user has the address', async () => {
    await expect(editUser(mentor, { email: learner.email })).rejects.toMatchObject({
      code: 'people.email_in_use',
    });
  });
});
