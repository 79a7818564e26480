import { randomBytes } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { createSampleServer } from '@/demo/sampleData/createSampleServer';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { splitIntoBatches } from '@/domain/common/arrays';
import type { Write } from '@/domain/database/writes';
import type { User } from '@/domain/people/types';

import { runWithoutTriggers } from './backgroundTriggers';

const BATCH_SIZE = 500;

async function createAuthAccount(auth: Auth, user: User): Promise<void> {
  const { id, email, role, providerId, mfaEnrolled } = user;
  await auth.createUser({ uid: id, email, password: TEST_PASSWORD });
  await auth.setCustomUserClaims(id, { role, providerId, mfaEnrolled });
}

async function commitWrites(firestore: Firestore, writes: Write[]): Promise<void> {
  const batch = firestore.batch();
  for (const write of writes) {
    if (write.type === 'set')
      batch.set(firestore.collection(write.collection).doc(write.id), write.data);
  }
  await batch.commit();
}

/** Writes demo mode's sample provider to empty emulators, with an Auth account for each user. */
export async function seedEmulators(): Promise<void> {
  const { database } = await createSampleServer(new Date(), { getBytes: randomBytes });
  const users = await database.listDocuments({ collection: 'users', filters: [] });
  const app = initializeApp();
  await Promise.all(users.map((user) => createAuthAccount(getAuth(app), user)));
  // The sample data already holds everything that the triggers would derive from it.
  await runWithoutTriggers(async () => {
    for (const writes of splitIntoBatches(database.exportWrites(), BATCH_SIZE)) {
      await commitWrites(getFirestore(app), writes);
    }
  });
  await deleteApp(app);
}
