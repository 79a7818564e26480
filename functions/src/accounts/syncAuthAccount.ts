import { FirebaseAuthError } from 'firebase-admin/auth';
import { createRandomString } from '@/domain/common/random';
import type { User } from '@/domain/people/types';
import { auth } from '../common/firebase';
import { random } from '../common/random';

const RANDOM_PASSWORD_LENGTH = 40;

/** Finds the account by uid only, so an account that merely has the same email is never changed. */
async function createOrUpdateAccount({ id: uid, email }: User): Promise<void> {
  const [account] = (await auth.getUsers([{ uid }])).users;
  if (!account) {
    await auth.createUser({ uid, email });
  } else if (account.email !== email) {
    // Whoever reads the previous mailbox may have set the current password.
    const password = createRandomString(random, RANDOM_PASSWORD_LENGTH);
    await auth.updateUser(uid, { email, password });
  }
}

/** Auth is not hosted in South Africa, so it gets the email address and claims and nothing else. */
export async function syncAuthAccount(user: User): Promise<'synced' | 'email_in_use'> {
  try {
    await createOrUpdateAccount(user);
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/email-already-exists') {
      return 'email_in_use';
    }
    throw error;
  }
  const { role, providerId, mfaEnrolled } = user;
  await auth.setCustomUserClaims(user.id, { role, providerId, mfaEnrolled });
  return 'synced';
}
