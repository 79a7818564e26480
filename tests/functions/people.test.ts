import { auth } from '@/functions/src/common/firebase';
import { buildNewEnrolment } from '@/tests/support/builders/enrolments';
import { buildInvitation, buildUserUpdate } from '@/tests/support/builders/people';
import { readEmails, readLatestEmail, readOneTimeCode } from '@/tests/support/mailbox';
import { callFunction, sendCommand } from './support/callables';
import {
  exchangeCustomToken,
  getIdToken,
  getPasswordIdToken,
  TEST_PASSWORD,
} from './support/idTokens';
import {
  acceptInvitation,
  buildFirstRunOptions,
  createUniqueEmail,
  getUserByEmail,
  runFirstRun,
} from './support/invitations';
import { createTestProvider } from './support/testProvider';
import { waitUntil } from './support/waitUntil';

let provider, admin, adminToken;

beforeEach(async () => {
  provider = await createTestProvider();
  admin = await provider.addUser('admin');
  adminToken = await getIdToken(admin);
});

async function invitePerson(overrides = {}) {
  const input = buildInvitation({ email: createUniqueEmail(), ...overrides });
  await sendCommand(adminToken, 'inviteUser', input);
  return getUserByEmail(input.email);
}

async function requestCode(user) {
  return callFunction('requestSignInCode', {}, await getPasswordIdToken(user));
}

/** Returns the ID token of a completed staff sign-in. */
async function signInWithCode(user) {
  await requestCode(user);
  const code = await readOneTimeCode(user.email);
  const { result } = await callFunction(
    'verifySignInCode',
    { code },
    await getPasswordIdToken(user),
  );
  return exchangeCustomToken(result.customToken);
}

/** Auth records the times of sign-ins and password changes in whole seconds. */
function waitForNextSecond() {
  const nextSecondMs = (Math.floor(Date.now() / 1000) + 1) * 1000;
  return waitUntil(() => Date.now() >= nextSecondMs);
}

async function lockByPasswordReset(user) {
  await signInWithCode(user);
  await waitForNextSecond();
  await auth.updateUser(user.id, { password: TEST_PASSWORD });
  expect((await requestCode(user)).error.code).toBe('account.mfa_reset_required');
}

describe('an invitation', () => {
  it('creates an Auth account with the email and claims, and no name or password', async () => {
    const user = await invitePerson({ role: 'mentor' });
    const account = await auth.getUser(user.id);
    expect(account.customClaims).toEqual({
      role: 'mentor',
      providerId: provider.id,
      mfaEnrolled: false,
    });
    expect(account).toMatchObject({
      email: user.email,
      displayName: undefined,
      passwordHash: undefined,
    });
  });

  it('holds a link that sets the password', async () => {
    const user = await invitePerson();
    await acceptInvitation(user.email);
    expect((await auth.verifyIdToken(await getPasswordIdToken(user))).uid).toBe(user.id);
  });

  it.each(["Renée O'Neil", 'Tšhego Muḓau', '<b>=1+1</b>'])(
    'shows the name %s as plain text',
    async (fullName) => {
      const { email } = await invitePerson({ fullName });
      expect(await readLatestEmail(email)).toMatchObject({
        text: expect.stringContaining(fullName),
        html: '',
      });
    },
  );

  it('keeps a line break in a name out of the email’s headers', async () => {
    const name = 'Karoo\r\nBcc: other@example.org';
    await sendCommand(adminToken, 'updateProvider', { name, accreditationNo: provider.id });
    const { email } = await invitePerson({ fullName: name });
    expect(await readLatestEmail(email)).toMatchObject({
      to: [email],
      subject: 'Karoo Bcc: other@example.org has invited you to Khono',
    });
  });

  it('leaves an Auth account without a user document unchanged', async () => {
    const { uid, email } = await auth.createUser({ email: createUniqueEmail() });
    expect((await invitePerson({ email })).accountStatus).toBe('email_in_use');
    expect((await auth.getUser(uid)).customClaims).toBeUndefined();
    expect(await readEmails(email)).toEqual([]);
  });
});

describe('a change of a staff member’s email', () => {
  let mentor, mentorToken, email;

  beforeEach(async () => {
    mentor = await provider.addUser('mentor');
    mentorToken = await signInWithCode(mentor);
    email = createUniqueEmail();
    await waitForNextSecond();
    await sendCommand(adminToken, 'updateUser', buildUserUpdate(mentor, { email }));
  });

  it('ends the current sign-in', async () => {
    expect(
      (await sendCommand(mentorToken, 'approveLogEntries', { entryIds: ['entry'] })).status,
    ).toBe(401);
  });

  it('discards the previous password', async () => {
    await expect(getPasswordIdToken({ email })).rejects.toThrow(/INVALID_PASSWORD/);
  });

  it('still requires a code after the new password is set', async () => {
    await acceptInvitation(email);
    const input = { entryIds: ['entry'] };
    expect(
      (await sendCommand(await getPasswordIdToken({ email }), 'approveLogEntries', input)).status,
    ).toBe(401);
    expect(
      (await sendCommand(await signInWithCode({ email }), 'approveLogEntries', input)).status,
    ).toBe(404);
  });
});

describe('changes of access', () => {
  it('stores a new role in the claims', async () => {
    const user = await provider.addUser('assessor');
    await sendCommand(adminToken, 'setUserRole', { userId: user.id, role: 'mentor' });
    expect((await auth.getUser(user.id)).customClaims.role).toBe('mentor');
  });

  it('tells a deactivated user who signs in that the account is disabled', async () => {
    const user = await provider.addUser('mentor');
    await sendCommand(adminToken, 'deactivateUser', { userId: user.id, reason: 'Resigned' });
    expect((await requestCode(user)).error.code).toBe('common.account_disabled');
  });

  it('lifts the lock after a password reset with an MFA reset', async () => {
    const user = await provider.addUser('mentor');
    await lockByPasswordReset(user);
    await sendCommand(adminToken, 'resetMfa', { userId: user.id });
    expect((await requestCode(user)).status).toBe(200);
  });

  it('keeps that lock through a resent invitation, a role change and a reactivation', async () => {
    const user = await provider.addUser('mentor');
    await lockByPasswordReset(user);
    const input = { userId: user.id, role: 'assessor', reason: 'On leave' };
    for (const name of ['resendInvitation', 'setUserRole', 'deactivateUser', 'reactivateUser']) {
      expect((await sendCommand(adminToken, name, input)).status).toBe(200);
    }
    expect((await requestCode(user)).error.code).toBe('account.mfa_reset_required');
  });
});

describe('another provider', () => {
  let otherProvider, learner, enrolment;

  beforeAll(async () => {
    otherProvider = await createTestProvider();
    ({ learner, enrolment } = await otherProvider.enrolLearner());
  });

  it('keeps its account when an admin invites the same email', async () => {
    const { error } = await sendCommand(
      adminToken,
      'inviteUser',
      buildInvitation({ email: learner.email }),
    );
    expect(error.code).toBe('people.email_in_use');
    expect((await auth.getUser(learner.id)).customClaims.providerId).toBe(otherProvider.id);
  });

  it.each([
    ['updateUser', () => buildUserUpdate(learner)],
    ['setUserRole', () => ({ userId: learner.id, role: 'admin' })],
    ['deactivateUser', () => ({ userId: learner.id, reason: 'Resigned' })],
    ['reactivateUser', () => ({ userId: learner.id })],
    ['resetMfa', () => ({ userId: learner.id })],
    ['resendInvitation', () => ({ userId: learner.id })],
    ['retryAccountSetup', () => ({ userIds: [learner.id] })],
    ['saveProgramme', () => otherProvider.programme],
    ['setProgrammeArchived', () => ({ programmeId: enrolment.programmeId, archived: true })],
    ['deleteProgramme', () => ({ programmeId: enrolment.programmeId })],
    ['saveCohort', () => ({ ...otherProvider.cohort, programmeId: provider.programme.id })],
    ['deleteCohort', () => ({ cohortId: enrolment.cohortId })],
    [
      'enrolLearner',
      () => ({
        learnerId: learner.id,
        enrolment: buildNewEnrolment({ cohortId: provider.cohort.id }),
      }),
    ],
    ['updateEnrolment', () => ({ enrolmentId: enrolment.id, enrolment })],
    [
      'changeEnrolmentStatus',
      () => ({
        enrolmentId: enrolment.id,
        status: 'completed',
        date: enrolment.startDate,
        reason: '',
      }),
    ],
  ])('has no records that %s can find', async (name, buildInput) => {
    expect((await sendCommand(adminToken, name, buildInput())).error.code).toBe('common.not_found');
  });
});

describe('the first-run command', () => {
  it('sends one invitation when it runs twice', async () => {
    const options = buildFirstRunOptions();
    await runFirstRun(options);
    await runFirstRun(options);
    expect(await readEmails(options['admin-email'])).toHaveLength(1);
  });

  it('fails on an SMTP error, and sends the invitation on the next run', async () => {
    const options = buildFirstRunOptions();
    // The local mail server offers no TLS.
    const SMTP_URL = `${process.env.SMTP_URL}?requireTLS=true`;
    await expect(runFirstRun(options, { SMTP_URL })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('run this again'),
    });
    await runFirstRun(options);
    expect(await readEmails(options['admin-email'])).toHaveLength(1);
  });

  it('lifts the lock of a sole admin with --reset-mfa', async () => {
    await lockByPasswordReset(admin);
    await runFirstRun({ 'reset-mfa': true, 'admin-email': admin.email });
    expect((await requestCode(admin)).status).toBe(200);
  });
});
