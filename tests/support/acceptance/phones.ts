import { configure, screen } from '@testing-library/react-native';

import { requireDocument } from '@/domain/database/reader';
import type { User } from '@/domain/people/types';
import { database } from '@/functions/src/common/database';
import { TEST_PASSWORD } from '@/tests/functions/support/idTokens';

import { skipOnboarding } from '../createTestDevice';
import { readOneTimeCode } from '../mailbox';
import { enterSignInCode, signIn, startMfaEnrolment } from '../pages/account';
import { TestPhone } from './TestPhone';

// The first call of each function starts a process.
configure({ asyncUtilTimeout: 60_000 });

let currentPhone: TestPhone | null = null;

async function stopCurrentPhone() {
  await currentPhone?.stop();
  currentPhone = null;
}

afterEach(stopCurrentPhone);

/** Opens the app on a new phone. `screen` shows one app, so this stops the previous phone. */
export async function startPhone() {
  await stopCurrentPhone();
  currentPhone = new TestPhone();
  await currentPhone.start();
  return currentPhone;
}

export async function enterEmailedCode(email: string) {
  await screen.findByText(/We sent a 6-digit code/);
  await enterSignInCode(await readOneTimeCode(email));
}

/** Signs in through the screens, with the emailed code for staff, and waits for the tabs. */
export async function signInAs({ id }: Pick<User, 'id'>, password = TEST_PASSWORD) {
  const { email, role, mfaEnrolled } = await requireDocument(database, 'users', id);
  await skipOnboarding(currentPhone.device.storage, id);
  await signIn(email, password);
  if (role !== 'learner') {
    if (!mfaEnrolled) await startMfaEnrolment();
    await enterEmailedCode(email);
  }
  await screen.findByRole('tab', { name: 'Profile' });
}

export async function startPhoneAs(user: Pick<User, 'id'>, password = TEST_PASSWORD) {
  const phone = await startPhone();
  await signInAs(user, password);
  return phone;
}
