import { once } from 'node:events';
import { createServer } from 'node:net';
import { updateDocument } from '@/domain/database/writes';
import { database } from '@/functions/src/common/database';
import { auth } from '@/functions/src/common/firebase';
import { getCodeStateReference } from '@/functions/src/signIn/codeStore';
import { requestSignInCode } from '@/functions/src/signIn/requestSignInCode';
import { readEmails, readLatestEmail, readOneTimeCode } from '@/tests/support/mailbox';
import { muteErrorLog } from '@/tests/support/muteErrorLog';
import { callFunction } from './support/callables';
import { callAuthApi, exchangeCustomToken, getPasswordIdToken } from './support/idTokens';
import { createTestProvider } from './support/testProvider';
import { waitForAuditEvents, waitUntil } from './support/waitUntil';

let provider, user, idToken;

beforeAll(muteErrorLog);

beforeEach(async () => {
  provider = await createTestProvider();
  user = await provider.addUser('facilitator');
  idToken = await getPasswordIdToken(user);
});

function requestCode() {
  return callFunction('requestSignInCode', {}, idToken);
}

/** Runs the function in this process, where SMTP_URL can be replaced, and returns its error. */
async function requestCodeDuringMailOutage() {
  const mailServer = createServer((socket) => socket.end('421 Service not available\r\n'));
  await once(mailServer.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${mailServer.address().port}`;
  const environment = jest.replaceProperty(process, 'env', { ...process.env, SMTP_URL });
  const request = {
    auth: { token: await auth.verifyIdToken(idToken) },
    rawRequest: { rawBody: '' },
  };
  const error = await requestSignInCode.run(request).catch((requestError) => requestError);
  environment.restore();
  mailServer.close();
  return error;
}

function verifyCode(code) {
  return callFunction('verifySignInCode', { code }, idToken);
}

async function receiveCode() {
  expect(await requestCode()).toMatchObject({ status: 200 });
  return readOneTimeCode(user.email);
}

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function updateUser(fields) {
  return database.commitWrites([updateDocument('users', user.id, fields)]);
}

describe('requestSignInCode', () => {
  it('returns the delay before the next code', async () => {
    expect((await requestCode()).result).toEqual({ resendAfterSeconds: 30 });
  });

  it('emails the address in the user document, not the one in the Auth account', async () => {
    const email = `document-${user.email}`;
    await updateUser({ email });
    await requestCode();
    expect(await readEmails(email)).toHaveLength(1);
    expect(await readEmails(user.email)).toHaveLength(0);
  });

  it('keeps a name with header syntax from adding a recipient or a header', async () => {
    await updateUser({ fullName: 'Muḓau" <a@example.org>,\r\nSubject: Hi\r\nBcc: b@example.org' });
    await requestCode();
    expect(await readLatestEmail(user.email)).toMatchObject({
      to: [user.email],
      subject: 'Your Khono sign-in code',
    });
  });

  it('refuses a resend before resendAtMs with status 429', async () => {
    await requestCode();
    await getCodeStateReference(user).update({ resendAtMs: Date.now() + 3_600_000 });
    expect(await requestCode()).toMatchObject({
      status: 429,
      error: { code: 'account.code_resend_limited', params: { seconds: expect.any(Number) } },
    });
  });

  it('does not count a code that the mail server refused', async () => {
    expect(await requestCodeDuringMailOutage()).toMatchObject({
      details: { code: 'common.server' },
    });
    expect((await requestCode()).result).toEqual({ resendAfterSeconds: 30 });
  });

  it('refuses a learner', async () => {
    idToken = await getPasswordIdToken(await provider.addUser('learner'));
    expect((await requestCode()).error.code).toBe('common.permission_denied');
  });

  it('refuses a deactivated user', async () => {
    await updateUser({ active: false });
    expect((await requestCode()).error.code).toBe('common.account_disabled');
  });

  it('returns 401 without a token', async () => {
    idToken = undefined;
    expect((await requestCode()).status).toBe(401);
  });
});

describe('verifySignInCode', () => {
  it('returns a custom token that signs in with mfaVerified and mfaEnrolled', async () => {
    const { result } = await verifyCode(await receiveCode());
    expect(await auth.verifyIdToken(await exchangeCustomToken(result.customToken))).toMatchObject({
      uid: user.id,
      role: 'facilitator',
      providerId: provider.id,
      mfaEnrolled: true,
      mfaVerified: true,
    });
  });

  it('leaves mfaVerified out of a later password sign-in', async () => {
    await verifyCode(await receiveCode());
    const claims = await auth.verifyIdToken(await getPasswordIdToken(user));
    expect(claims).not.toHaveProperty('mfaVerified');
  });

  it('records the enrolment in the user document and the audit log', async () => {
    await verifyCode(await receiveCode());
    expect(await database.getDocument('users', user.id)).toMatchObject({ mfaEnrolled: true });
    expect(await waitForAuditEvents(provider, 1)).toMatchObject([
      { action: 'audit.mfa_enrolled', actorId: user.id },
    ]);
  });

  it('accepts a code once', async () => {
    const code = await receiveCode();
    await verifyCode(code);
    expect((await verifyCode(code)).error.code).toBe('account.code_expired');
  });

  it('refuses the correct code after 5 incorrect ones', async () => {
    const code = await receiveCode();
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await verifyCode(getIncorrectCode(code));
    }
    expect((await verifyCode(code)).error.code).toBe('account.code_attempts_exceeded');
  });

  it('counts each of 3 concurrent incorrect codes', async () => {
    const incorrectCode = getIncorrectCode(await receiveCode());
    const responses = await Promise.all(Array.from({ length: 3 }, () => verifyCode(incorrectCode)));
    expect(responses.map(({ error }) => error.params.remainingCount).sort()).toEqual([2, 3, 4]);
  });

  it.each([123456, '12345', '12345a', null])('refuses the malformed code %p', async (code) => {
    expect((await verifyCode(code)).error.code).toBe('common.invalid_input');
  });
});

describe('a password reset', () => {
  async function resetPasswordAndSignIn() {
    // Auth records the time of a password change in whole seconds.
    const { tokensValidAfterTime } = await auth.getUser(user.id);
    await waitUntil(() => Date.now() >= Date.parse(tokensValidAfterTime) + 1000);
    const link = new URL(await auth.generatePasswordResetLink(user.email));
    const oobCode = link.searchParams.get('oobCode');
    await callAuthApi('resetPassword', { oobCode, newPassword: 'new-password' });
    idToken = await getPasswordIdToken(user, 'new-password');
  }

  it('stops codes from being sent to an enrolled user', async () => {
    await verifyCode(await receiveCode());
    await resetPasswordAndSignIn();
    expect((await requestCode()).error.code).toBe('account.mfa_reset_required');
    expect(await readEmails(user.email)).toHaveLength(1);
  });

  it('stops a code that was sent before it from being accepted', async () => {
    await verifyCode(await receiveCode());
    const code = await receiveCode();
    await resetPasswordAndSignIn();
    expect((await verifyCode(code)).error.code).toBe('account.mfa_reset_required');
  });

  it('does not stop a user who has not enrolled', async () => {
    await resetPasswordAndSignIn();
    expect((await verifyCode(await receiveCode())).status).toBe(200);
  });

  it('no longer stops the user after an MFA reset', async () => {
    await verifyCode(await receiveCode());
    await resetPasswordAndSignIn();
    await updateUser({ mfaEnrolled: false, mfaResetAt: Math.floor(Date.now() / 1000) });
    idToken = await getPasswordIdToken(user, 'new-password');
    expect((await verifyCode(await receiveCode())).status).toBe(200);
  });
});
