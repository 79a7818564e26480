import { act, screen } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { AppError } from '@/domain/common/errors';
import { FAKE_PASSWORD, FAKE_SIGN_IN_CODE } from '@/dev/fakes/FakeAuthService';
import { fillField, pressButton, selectOption } from '@/tests/support/formActions';
import { enterSignInCode, signIn, startMfaEnrolment } from '@/tests/support/pages/account';
import { renderApp } from '@/tests/support/renderApp';
import { NOW } from '@/tests/support/testServer';

const { learner, mentor } = sampleUserByRole;
const NETWORK_ERROR = new AppError('common.network', 'server is unreachable');
const DISABLED_MESSAGE = 'Your provider has disabled this account.';

function findProfileTab() {
  return screen.findByRole('tab', { name: 'Profile' });
}

describe('password', () => {
  it('signs in with an email that has capitals and a trailing space', async () => {
    await renderApp();
    await signIn('Thandi@Example.org ', FAKE_PASSWORD);
    expect(await screen.findByText('Know where you stand')).toBeOnTheScreen();
  });

  it('marks both blank fields as required', async () => {
    await renderApp();
    await pressButton('Sign in');
    expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  });

  it('explains a wrong password', async () => {
    await renderApp();
    await signIn(learner.email, 'wrong-password');
    expect(await screen.findByText('The email or password is incorrect.')).toBeOnTheScreen();
  });

  it('signs in with Retry after a network failure', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.auth, 'signIn').mockRejectedValueOnce(NETWORK_ERROR);
    await signIn(learner.email, FAKE_PASSWORD);
    await screen.findByText('We couldn’t sign you in');
    await pressButton('Retry');
    expect(await screen.findByText('Know where you stand')).toBeOnTheScreen();
  });

  it('refuses a deactivated user', async () => {
    const { server } = await renderApp();
    await server.updateDocument('users', learner.id, { active: false });
    await signIn(learner.email, FAKE_PASSWORD);
    expect(await screen.findByText(DISABLED_MESSAGE)).toBeOnTheScreen();
  });

  it('tells a user who is deactivated while signed in', async () => {
    const { server } = await renderApp({ user: learner });
    await findProfileTab();
    await act(() => server.updateDocument('users', learner.id, { active: false }));
    expect(await screen.findByText(DISABLED_MESSAGE)).toBeOnTheScreen();
  });

  it('sends a reset link to the email from the sign-in form', async () => {
    const { services } = await renderApp();
    await fillField('Email', learner.email);
    await pressButton('Forgot password?');
    await pressButton('Send reset link');
    await screen.findByText('Check your email');
    expect(services.auth.passwordResetEmails).toEqual([learner.email]);
  });
});

describe('one-time code', () => {
  it('shows no tab to staff who have entered only the password', async () => {
    await renderApp();
    await signIn(mentor.email, FAKE_PASSWORD);
    await screen.findByText(/We sent a 6-digit code to pieter@example.org/);
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('enrols staff with their first code', async () => {
    const { server } = await renderApp();
    await server.updateDocument('users', mentor.id, { mfaEnrolled: false });
    await signIn(mentor.email, FAKE_PASSWORD);
    await startMfaEnrolment();
    await enterSignInCode(FAKE_SIGN_IN_CODE);
    expect(await findProfileTab()).toBeOnTheScreen();
  });

  it('accepts a pasted code with spaces', async () => {
    await renderApp();
    await signIn(mentor.email, FAKE_PASSWORD);
    await enterSignInCode(` ${[...FAKE_SIGN_IN_CODE].join(' ')}`);
    expect(await findProfileTab()).toBeOnTheScreen();
  });

  it('shows the remaining attempts after a wrong code', async () => {
    await renderApp();
    await signIn(mentor.email, FAKE_PASSWORD);
    await enterSignInCode('000000');
    expect(await screen.findByText('That code is incorrect. Tries left: 4.')).toBeOnTheScreen();
  });

  it('keeps the code for Retry after a network failure', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.auth, 'verifySignInCode').mockRejectedValueOnce(NETWORK_ERROR);
    await signIn(mentor.email, FAKE_PASSWORD);
    await enterSignInCode(FAKE_SIGN_IN_CODE);
    await pressButton('Retry');
    expect(await findProfileTab()).toBeOnTheScreen();
  });

  it('sends another code once the resend delay has passed', async () => {
    const { server, services } = await renderApp();
    const requestSignInCode = jest.spyOn(services.auth, 'requestSignInCode');
    await signIn(mentor.email, FAKE_PASSWORD);
    await screen.findByText('You can ask for a new code in 1:00');
    server.now = new Date(NOW.getTime() + 60_000);
    await pressButton('Send a new code');
    expect(requestSignInCode).toHaveBeenCalledTimes(2);
  });

  it('counts down the remaining delay when a code was sent recently', async () => {
    const { services } = await renderApp();
    const limitError = new AppError('account.code_resend_limited', 'resend is limited', {
      seconds: 12,
    });
    jest.spyOn(services.auth, 'requestSignInCode').mockRejectedValueOnce(limitError);
    await signIn(mentor.email, FAKE_PASSWORD);
    expect(await screen.findByText('You can ask for a new code in 0:12')).toBeOnTheScreen();
  });

  it('ends the password sign-in when Back is pressed', async () => {
    const { services } = await renderApp();
    await signIn(mentor.email, FAKE_PASSWORD);
    await pressButton('Back');
    await screen.findByLabelText('Password');
    expect(services.auth.userId).toBeNull();
  });
});

it('keeps the language chosen on the sign-in screen after a restart', async () => {
  const { restart } = await renderApp();
  await selectOption('Language', 'isiZulu');
  await restart();
  expect(await screen.findByRole('button', { name: 'Ngena' })).toBeOnTheScreen();
});
