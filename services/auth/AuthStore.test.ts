import { createDemoBackendServices } from '@/demo/createDemoServices';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { FAKE_PASSWORD, FAKE_SIGN_IN_CODE, FakeAuthService } from '@/dev/fakes/FakeAuthService';
import { AppError } from '@/domain/common/errors';
import { createDocumentOptions } from '@/services/cache/queryOptions';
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

afterEach(() => store.stop());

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
