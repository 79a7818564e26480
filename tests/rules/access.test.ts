import { readFileSync } from 'node:fs';
import { ROLES } from '@/domain/people/types';
import { READERS_BY_COLLECTION } from './support/accessTable';
import {
  buildUser,
  connectAs,
  connectSignedOut,
  isAllowed,
  listRows,
  PROVIDER_ID,
  setUpRulesEnvironment,
  storeDocuments,
} from './support/rulesEnvironment';

const COLLECTIONS = Object.keys(READERS_BY_COLLECTION);
const STAFF_ROLES = ROLES.filter((role) => role !== 'learner');
const OTHER_PROVIDER_ID = 'other-provider';
const UNRELATED_ID = 'unrelated';

/** A document that fits any collection. Its id and every reference in it equal ownerId. */
function buildDocument(ownerId, overrides = {}) {
  return {
    id: ownerId,
    providerId: PROVIDER_ID,
    userId: ownerId,
    ownerId,
    learnerId: ownerId,
    facilitatorId: ownerId,
    mentorId: ownerId,
    programmeId: ownerId,
    cohortId: ownerId,
    cohortIds: [ownerId],
    status: 'published',
    moduleStatus: 'published',
    ...overrides,
  };
}

function storeInEveryCollection(document) {
  return storeDocuments(COLLECTIONS.map((collection) => [collection, document]));
}

/** Stores a user who owns the document with their id in every collection. */
async function storeOwner(id, role, userOverrides = {}) {
  const user = buildUser(id, role, { programmeIds: [id], cohortIds: [id], ...userOverrides });
  await storeInEveryCollection(buildDocument(id));
  await storeDocuments([['users', user]]);
  return user;
}

async function filterAllowed(items, runOperation) {
  const results = await Promise.all(items.map((item) => isAllowed(runOperation(item))));
  return items.filter((_, index) => results[index]);
}

function listReadableCollections(client, documentId) {
  return filterAllowed(COLLECTIONS, (collection) =>
    client.doc(`${collection}/${documentId}`).get(),
  );
}

const clientByRole = {};

setUpRulesEnvironment();

beforeAll(async () => {
  await storeInEveryCollection(buildDocument(UNRELATED_ID));
  for (const role of ROLES) {
    clientByRole[role] = connectAs(await storeOwner(role, role));
    await storeInEveryCollection(
      buildDocument(role, { id: `foreign-${role}`, providerId: OTHER_PROVIDER_ID }),
    );
  }
});

describe('the access table', () => {
  it.each([
    ['domain/database/collections.ts', /^ {2}(\w+): \w+;$/gm],
    ['firestore.rules', /^ {4}match \/(\w+)\//gm],
  ])('has a row for every collection in %s', (path, namePattern) => {
    const names = [...readFileSync(path, 'utf8').matchAll(namePattern)].map(([, name]) => name);
    expect(names).toContain('logEntries');
    expect(names.filter((name) => !COLLECTIONS.includes(name))).toEqual([]);
  });
});

describe.each(Object.entries(READERS_BY_COLLECTION))('%s', (collection, readers) => {
  function listAllowedRoles(runOperation) {
    return filterAllowed(ROLES, (role) =>
      runOperation(clientByRole[role].collection(collection), role),
    );
  }

  it('lets only its readers get a document of their own', async () => {
    const expectedRoles = ROLES.filter((role) => [...readers.any, ...readers.own].includes(role));
    expect(await listAllowedRoles((rows, role) => rows.doc(role).get())).toEqual(expectedRoles);
  });

  it('lets only its unrestricted readers get an unrelated document', async () => {
    expect(await listAllowedRoles((rows) => rows.doc(UNRELATED_ID).get())).toEqual(readers.any);
  });

  it('lets only its unrestricted readers list the whole provider', async () => {
    const roles = await listAllowedRoles((rows) =>
      rows.where('providerId', '==', PROVIDER_ID).get(),
    );
    expect(roles).toEqual(readers.any);
  });

  it('denies a list without the providerId filter', async () => {
    expect(await listAllowedRoles((rows) => rows.get())).toEqual([]);
  });

  it('denies a document of another provider, even one that refers to the user', async () => {
    expect(await listAllowedRoles((rows, role) => rows.doc(`foreign-${role}`).get())).toEqual([]);
  });

  it('denies a create that is not an owner write', async () => {
    const roles = await listAllowedRoles((rows, role) =>
      rows.doc('new').set(buildDocument(role, { id: 'new' })),
    );
    expect(roles).toEqual([]);
  });

  it('denies an update that is not an owner write', async () => {
    const roles = await listAllowedRoles((rows, role) =>
      rows.doc(role).update({ status: 'approved' }),
    );
    expect(roles).toEqual([]);
  });

  it('denies every delete', async () => {
    expect(await listAllowedRoles((rows, role) => rows.doc(role).delete())).toEqual([]);
  });
});

describe('an invalid sign-in', () => {
  it('reads nothing when signed out', async () => {
    expect(await listReadableCollections(connectSignedOut(), 'learner')).toEqual([]);
  });

  it('reads nothing without a user document', async () => {
    const client = connectAs(buildUser('no-document', 'admin'));
    expect(await listReadableCollections(client, UNRELATED_ID)).toEqual([]);
  });

  it.each(ROLES)('reads nothing as a deactivated %s', async (role) => {
    const user = await storeOwner(`deactivated-${role}`, role, { active: false });
    expect(await listReadableCollections(connectAs(user), user.id)).toEqual([]);
  });

  it.each(ROLES)('reads only the user document with a stale %s role claim', async (role) => {
    const user = await storeOwner(`former-${role}`, role === 'mentor' ? 'assessor' : 'mentor');
    expect(await listReadableCollections(connectAs(user, { role }), user.id)).toEqual(['users']);
  });

  it('reads nothing of the provider that a stale providerId claim names', async () => {
    const client = connectAs(buildUser('admin', 'admin'), { providerId: OTHER_PROVIDER_ID });
    expect(await listReadableCollections(client, 'foreign-admin')).toEqual([]);
  });

  it.each(STAFF_ROLES)('reads only the user document as %s without the code', async (role) => {
    const client = connectAs(buildUser(role, role), { mfaVerified: undefined });
    expect(await listReadableCollections(client, role)).toEqual(['users']);
  });

  it.each(STAFF_ROLES)('reads only the user document as %s after an MFA reset', async (role) => {
    const user = await storeOwner(`reset-${role}`, role, { mfaResetAt: 1000 });
    const client = connectAs(user, { auth_time: 999 });
    expect(await listReadableCollections(client, user.id)).toEqual(['users']);
  });
});

describe('a valid sign-in', () => {
  it('is accepted when its auth_time equals mfaResetAt', async () => {
    const user = await storeOwner('signed-in-again', 'mentor', { mfaResetAt: 1000 });
    const client = connectAs(user, { auth_time: 1000 });
    expect(await listReadableCollections(client, user.id)).toContain('logEntries');
  });

  it.each(ROLES)('cannot write its own role as %s', async (role) => {
    const update = clientByRole[role].doc(`users/${role}`).update({ role: 'admin' });
    expect(await isAllowed(update)).toBe(false);
  });

  it.each(['userSettings', 'userIdentities', 'logEntries'])(
    'gets "not found" for its missing %s document',
    async (collection) => {
      const user = buildUser('new-learner', 'learner');
      await storeDocuments([['users', user]]);
      const snapshot = await connectAs(user).doc(`${collection}/${user.id}`).get();
      expect(snapshot.exists).toBe(false);
    },
  );

  it.each([
    ['a draft module', 'modules', { status: 'draft' }],
    ['a draft lesson', 'lessons', { status: 'draft' }],
    ['a published lesson of a draft module', 'lessons', { moduleStatus: 'draft' }],
  ])('cannot get %s as a learner', async (_, collection, fields) => {
    await storeDocuments([[collection, buildDocument('learner', { id: 'draft', ...fields })]]);
    expect(await isAllowed(clientByRole.learner.doc(`${collection}/draft`).get())).toBe(false);
  });

  it('lists the roster of only its own cohort as a facilitator', async () => {
    const cohortIds = await filterAllowed(['facilitator', UNRELATED_ID], (cohortId) =>
      listRows(clientByRole.facilitator, 'enrolments', [
        ['providerId', '==', PROVIDER_ID],
        ['cohortIds', 'array-contains', cohortId],
      ]),
    );
    expect(cohortIds).toEqual(['facilitator']);
  });
});
