import { updateDocument } from '@/domain/database/writes';
import { database } from '@/functions/src/common/database';
import { DEFAULT_MAX_REQUEST_BYTES } from '@/functions/src/common/defineCallable';
import { callFunction, sendCommand } from './support/callables';
import { getIdToken, getPasswordIdToken } from './support/idTokens';
import { buildEnrolmentLogEntry, createTestProvider } from './support/testProvider';
import { waitForAuditEvents } from './support/waitUntil';

let provider, mentor, learner, enrolment, learnerToken;

beforeEach(async () => {
  provider = await createTestProvider();
  mentor = await provider.addUser('mentor');
  ({ learner, enrolment } = await provider.enrolLearner([mentor]));
  learnerToken = await getPasswordIdToken(learner);
});

function submitEntry(overrides = {}) {
  return sendCommand(learnerToken, 'submitLogEntry', buildEnrolmentLogEntry(enrolment, overrides));
}

async function approveNewEntry(idToken) {
  const { id } = buildEnrolmentLogEntry(enrolment);
  await submitEntry({ id });
  return sendCommand(idToken, 'approveLogEntries', { entryIds: [id] });
}

function updateUser(user, fields) {
  return database.commitWrites([updateDocument('users', user.id, fields)]);
}

describe('executeCommand', () => {
  it('commits the writes of a command', async () => {
    await approveNewEntry(await getIdToken(mentor));
    expect(await provider.listDocuments('progressSummaries')).toMatchObject([
      { approvedMinutes: 240, pendingMinutes: 0 },
    ]);
  });

  it('reports the changed collections', async () => {
    expect((await submitEntry()).result.changedCollections).toContain('logEntries');
  });

  it('adds the command to the audit chain', async () => {
    await submitEntry();
    expect(await waitForAuditEvents(provider, 1)).toMatchObject([
      { sequenceNumber: 1, actorId: learner.id, action: 'logbook.entry_submitted' },
    ]);
  });

  it('returns the code and params of a business rule with status 400', async () => {
    const entry = buildEnrolmentLogEntry(enrolment, { startTime: '08:00', endTime: '12:00' });
    await submitEntry(entry);
    expect(
      await submitEntry({ date: entry.date, startTime: '11:00', endTime: '13:00' }),
    ).toMatchObject({
      status: 400,
      error: { code: 'logbook.overlap', params: { startTime: '08:00', endTime: '12:00' } },
    });
  });

  it('refuses a request over the size limit', async () => {
    expect(await submitEntry({ task: 'x'.repeat(DEFAULT_MAX_REQUEST_BYTES) })).toMatchObject({
      status: 400,
      error: { code: 'common.request_too_large' },
    });
  });
});

describe('executeCommand authentication', () => {
  const UNAUTHENTICATED = { status: 401, error: { code: 'common.unauthenticated' } };

  it('returns 401 without a token', async () => {
    expect(await approveNewEntry(undefined)).toMatchObject(UNAUTHENTICATED);
  });

  it('returns 401 to staff who have not entered the code', async () => {
    expect(await approveNewEntry(await getPasswordIdToken(mentor))).toMatchObject(UNAUTHENTICATED);
  });

  it('returns 401 for a token from before a role change', async () => {
    await updateUser(learner, { role: 'mentor' });
    expect(await submitEntry()).toMatchObject(UNAUTHENTICATED);
  });

  it('returns 401 for a token from before an MFA reset', async () => {
    const mentorToken = await getIdToken(mentor);
    await updateUser(mentor, { mfaResetAt: Math.floor(Date.now() / 1000) + 1 });
    expect(await approveNewEntry(mentorToken)).toMatchObject(UNAUTHENTICATED);
  });

  it('tells a deactivated user that the account is disabled', async () => {
    await updateUser(learner, { active: false });
    expect(await submitEntry()).toMatchObject({
      status: 403,
      error: { code: 'common.account_disabled' },
    });
  });

  it('returns 403 for a role that the command does not allow', async () => {
    expect(await approveNewEntry(learnerToken)).toMatchObject({
      status: 403,
      error: { code: 'common.permission_denied' },
    });
  });

  it('returns 404 for a record of another provider', async () => {
    const otherMentor = await (await createTestProvider()).addUser('mentor');
    expect(await approveNewEntry(await getIdToken(otherMentor))).toMatchObject({
      status: 404,
      error: { code: 'common.not_found' },
    });
  });
});

describe('concurrent commands', () => {
  it('accepts exactly one of two overlapping entries', async () => {
    const { date } = buildEnrolmentLogEntry(enrolment);
    const responses = await Promise.all([
      submitEntry({ date, startTime: '08:00', endTime: '12:00' }),
      submitEntry({ date, startTime: '11:00', endTime: '13:00' }),
    ]);
    const outcomes = responses.map(({ error }) => error?.code ?? 'accepted');
    expect(outcomes.sort()).toEqual(['accepted', 'logbook.overlap']);
    expect(await provider.listDocuments('logEntries')).toHaveLength(1);
  });

  it('accepts exactly one of two overlapping entries for different enrolments', async () => {
    const { enrolment: secondEnrolment } = await provider.enrolLearner([mentor], learner);
    const { date } = buildEnrolmentLogEntry(enrolment);
    await Promise.all([
      submitEntry({ date }),
      submitEntry({ date, enrolmentId: secondEnrolment.id }),
    ]);
    expect(await provider.listDocuments('logEntries')).toHaveLength(1);
  });

  it('applies two requests with one commandId once and confirms both', async () => {
    const entry = buildEnrolmentLogEntry(enrolment);
    const sendRequest = () => sendCommand(learnerToken, 'submitLogEntry', entry, 'repeated');
    expect(await Promise.all([sendRequest(), sendRequest()])).toMatchObject([
      { status: 200 },
      { status: 200 },
    ]);
    expect(await provider.listDocuments('progressSummaries')).toMatchObject([
      { pendingMinutes: 240 },
    ]);
  });

  it('accepts 50 commands by different users and chains their 50 events', async () => {
    const requests = await Promise.all(
      Array.from({ length: 50 }, async () => {
        const sender = await provider.enrolLearner([mentor]);
        const idToken = await getIdToken(sender.learner);
        return { idToken, entry: buildEnrolmentLogEntry(sender.enrolment) };
      }),
    );
    const responses = await Promise.all(
      requests.map(({ idToken, entry }) => sendCommand(idToken, 'submitLogEntry', entry)),
    );
    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);

    await waitForAuditEvents(provider, 50);
    const adminToken = await getIdToken(await provider.addUser('admin'));
    const request = { cursor: null, checkpoint: null };
    const { result } = await callFunction('verifyAuditChain', request, adminToken);
    expect(result).toEqual({ status: 'intact', verifiedCount: 50 });
  });
});
