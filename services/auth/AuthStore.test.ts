import { createDemoBackendServices } from '@/demo/createDemoServices';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { FAKE_PASSWORD, FAKE_SIGN_IN_CODE, FakeAuthService } from '@/dev/fakes/FakeAuthService';
import { AppError } from '@/domain/common/errors';
import { createDocumentOptions } from '@/services/cache/queryOptions';
import { LISTENER_RESTART_DELAY_MS } from '@/services/database/listeners';
import { createTestDevice } from '@/tests/support/createTestDevice';
import { createTestServer } from '@/tests/support/testServer';
import { waitFor } from '@testing-library/react-native';
import { AuthStore } from './AuthStore';

const { learner, mentor } = sampleUserByRole;
let server;
let services;
let store;

beforeEach(async () => {
  server = await createTestServer();
  const device = createTestDevice();
  const auth = new FakeAuthService(server);
  services = {
    ...device,
    ...createDemoBackendServices(server, device.clock, () => auth.userId),
    auth,
  };
  store = new AuthStore(services);
  await store.start();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  return store.stop();
});

const createNetworkError = () => new AppError('common.network', 'the client is offline');

async function restartWithoutAuthResponse() {
  await store.stop();
  jest.spyOn(services.auth, 'onUserChanged').mockReturnValue(() => {});
  store = new AuthStore(services);
  await store.start();
}

function waitForSignOut(code) {
  return waitFor(() =>
    expect(store.getValue()).toMatchObject({ status: 'signedOut', reason: { code } }),
  );
}

describe('sign-in', () => {
  it('succeeds on a connection that is too slow for a single read', async () => {
    jest.spyOn(services.database, 'getDocument').mockRejectedValue(createNetworkError());
    await store.signIn(mentor.email, FAKE_PASSWORD);
    await store.verifySignInCode(FAKE_SIGN_IN_CODE);
    expect(store.getValue().status).toBe('signedIn');
  });

  it('succeeds when Firebase Auth already holds the user and reports no change', async () => {
    services.auth.userId = learner.id;
    jest.spyOn(services.auth, 'signIn').mockResolvedValue(learner.id);
    await store.signIn(learner.email, FAKE_PASSWORD);
    expect(store.getValue().status).toBe('signedIn');
  });

  it('opens no session for staff before the code', async () => {
    await store.signIn(mentor.email, FAKE_PASSWORD);
    expect(store.getValue()).toEqual({ status: 'codeRequired', user: mentor });
  });

  it('opens the session for staff after the code', async () => {
    await store.signIn(mentor.email, FAKE_PASSWORD);
    await store.verifySignInCode(FAKE_SIGN_IN_CODE);
    expect(store.getValue().status).toBe('signedIn');
  });
});

describe('restart', () => {
  it("opens a returning user's session before Firebase Auth responds", async () => {
    await store.signIn(learner.email, FAKE_PASSWORD);
    await restartWithoutAuthResponse();
    expect(store.getValue()).toMatchObject({ status: 'signedIn', user: learner });
  });

  it('opens no session for staff who stopped before the code', async () => {
    await store.signIn(mentor.email, FAKE_PASSWORD);
    await restartWithoutAuthResponse();
    expect(store.getValue().status).toBe('signedOut');
  });
});

describe('a signed-in user', () => {
  beforeEach(() => store.signIn(learner.email, FAKE_PASSWORD));

  it('is signed out when the account is deactivated', async () => {
    await server.updateDocument('users', learner.id, { active: false });
    await waitForSignOut('common.account_disabled');
  });

  it('is signed out by an MFA reset', async () => {
    await server.updateDocument('users', learner.id, { mfaResetAt: Number.MAX_SAFE_INTEGER });
    await waitForSignOut('common.unauthenticated');
  });

  it('is signed out when Firebase Auth drops the sign-in', async () => {
    services.auth.setUser(null);
    await waitForSignOut('common.unauthenticated');
  });

  it('is signed out by a 401 on a read', async () => {
    const queryFn = () => Promise.reject(new AppError('common.unauthenticated', '401'));
    await store.getValue().session.queryClient.prefetchQuery({ queryKey: ['users'], queryFn });
    await waitForSignOut('common.unauthenticated');
  });

  it('sees no error after signing out', async () => {
    await store.signOut();
    await store.stop();
    expect(store.getValue()).toEqual({ status: 'signedOut', reason: null });
  });

  it('leaves drafts and no server data on the phone at sign-out', async () => {
    const { session } = store.getValue();
    await session.drafts.saveDraft('logEntry', { id: 'draft1' });
    await session.queryClient.fetchQuery(
      createDocumentOptions(session.reader, 'users', learner.id),
    );
    await store.signOut();
    expect(await services.storage.getAllKeys()).toEqual([`drafts/${learner.id}/logEntry/draft1`]);
  });
});

describe('a late 401', () => {
  it("does not end the next user's sign-in", async () => {
    await store.signIn(learner.email, FAKE_PASSWORD);
    const { queryClient } = store.getValue().session;
    async function mutationFn() {
      await store.signOut();
      await store.signIn(mentor.email, FAKE_PASSWORD);
      throw new AppError('common.unauthenticated', '401');
    }
    const mutation = queryClient.getMutationCache().build(queryClient, { mutationFn });
    await expect(mutation.execute()).rejects.toThrow('401');
    expect(services.auth.userId).toBe(mentor.id);
  });
});

describe('a profile listener that has failed', () => {
  it('restarts and reports a deactivation', async () => {
    jest.useFakeTimers();
    jest.spyOn(services.database, 'watchDocument').mockImplementationOnce((...parameters) => {
      parameters.at(-1).onError(new AppError('common.rate_limited', '429'));
      return () => {};
    });
    await store.signIn(learner.email, FAKE_PASSWORD);
    await server.updateDocument('users', learner.id, { active: false });
    await jest.advanceTimersByTimeAsync(LISTENER_RESTART_DELAY_MS);
    expect(store.getValue().reason?.code).toBe('common.account_disabled');
  });
});

describe('a restart before Firebase Auth has signed out', () => {
  it('finishes the sign-out', async () => {
    await store.signIn(learner.email, FAKE_PASSWORD);
    jest.spyOn(services.auth, 'signOut').mockReturnValueOnce(new Promise(() => {}));
    void store.signOut();
    await store.stop();
    store = new AuthStore(services);
    await store.start();
    expect([store.getValue().status, services.auth.userId]).toEqual(['signedOut', null]);
  });
});

describe('faulty device storage', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

  it('starts signed out when the stored profile is corrupt', async () => {
    await services.storage.setItem('auth/profile', '{"schemaVersion":1,"val');
    await restartWithoutAuthResponse();
    expect(store.getValue().status).toBe('signedOut');
  });

  it.each([
    `cache/${learner.id}/index`,
    `drafts/${learner.id}/logEntry/draft1`,
    `preferences/users/${learner.id}`,
    `queue/${learner.id}/1`,
  ])('opens the session when key %s is corrupt', async (key) => {
    await store.signIn(learner.email, FAKE_PASSWORD);
    await services.storage.setItem(key, '{"schemaVersion":1,"val');
    await restartWithoutAuthResponse();
    expect(store.getValue().status).toBe('signedIn');
  });

  it('starts with an error on the sign-in screen when the keys cannot be listed', async () => {
    await store.signIn(learner.email, FAKE_PASSWORD);
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('SQLITE_IOERR'));
    await restartWithoutAuthResponse();
    expect(store.getValue()).toMatchObject({ reason: { code: 'common.unknown' } });
  });

  it('signs in when the profile cannot be stored', async () => {
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await store.signIn(learner.email, FAKE_PASSWORD);
    expect(store.getValue().status).toBe('signedIn');
  });

  it('signs out when the profile cannot be removed', async () => {
    await store.signIn(learner.email, FAKE_PASSWORD);
    jest.spyOn(services.storage, 'removeItem').mockRejectedValue(new Error('SQLITE_IOERR'));
    await store.signOut();
    expect(store.getValue().status).toBe('signedOut');
  });
});
