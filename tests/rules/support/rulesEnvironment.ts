import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { createUser } from '@/domain/people/createUser';

export const PROVIDER_ID = 'provider';

let environment;

/** Uses a project of its own, so that these tests fire no trigger and clear no other test's data. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-khono-rules',
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    await environment.clearFirestore();
  });
  afterAll(() => environment.cleanup());
}

/** Writes `[collection, document]` pairs without the rules. */
export function storeDocuments(entries) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    for (const [collection, document] of entries) {
      batch.set(firestore.collection(collection).doc(document.id), document);
    }
    await batch.commit();
  });
}

export function buildUser(id, role, overrides = {}) {
  const fields = { id, role, providerId: PROVIDER_ID, fullName: id, email: `${id}@example.org` };
  return { ...createUser(fields), ...overrides };
}

/** Returns a client whose token is that of a completed sign-in, with claimOverrides applied. */
export function connectAs(user, claimOverrides = {}) {
  const { id, role, providerId } = user;
  const mfaClaims = role === 'learner' ? {} : { mfaEnrolled: true, mfaVerified: true };
  const claims = { role, providerId, ...mfaClaims, ...claimOverrides };
  return environment.authenticatedContext(id, claims).firestore();
}

export function connectSignedOut() {
  return environment.unauthenticatedContext().firestore();
}

/** Rethrows any failure other than a denial by the rules. */
export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

export function listRows(client, collection, filters) {
  return filters
    .reduce((query, filter) => query.where(...filter), client.collection(collection))
    .get();
}
