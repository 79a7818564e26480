import { fillField, pressButton, pressDialogButton } from '../formActions';
import { openTab } from '../renderApp';

export async function signIn(email: string, password: string) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export function startMfaEnrolment() {
  return pressButton('Email me a code');
}

export function enterSignInCode(code: string) {
  return fillField('6-digit code', code);
}

export function startDemo() {
  return pressButton('Explore in demo mode');
}

export async function openSettings() {
  await openTab('Profile');
  await pressButton(/Settings/);
}

export async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  await pressDialogButton('Sign out');
}
