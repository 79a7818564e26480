import { getAddress } from '@/dev/ports';
import { auth } from '@/functions/src/common/firebase';

export const TEST_PASSWORD = 'function-test-password';

/** Calls the Auth emulator's REST API, as the app's SDK does. */
export async function callAuthApi(method, body) {
  const url = `http://${getAddress('auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=test`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} failed: ${await response.text()}`);
  return response.json();
}

/** For staff, this is the token from before the sign-in code. */
export async function getPasswordIdToken(user, password = TEST_PASSWORD) {
  return (await callAuthApi('signInWithPassword', { email: user.email, password })).idToken;
}

export async function exchangeCustomToken(token) {
  return (await callAuthApi('signInWithCustomToken', { token })).idToken;
}

/** Returns the token of a completed sign-in. */
export async function getIdToken(user) {
  return exchangeCustomToken(await auth.createCustomToken(user.id, { mfaVerified: true }));
}
