import { mockAccountGateway } from '@/tests/support/builders/people';
import { NOW, testRandom, TestServer } from '@/tests/support/testServer';
import { resetAdminMfa, setUpProvider } from './operatorTasks';

const INPUT = {
  name: 'Karoo Skills Centre',
  accreditationNo: 'SDP-1',
  adminName: 'Renée O’Neil',
  adminEmail: 'renee@example.org',
};
let server, environment;

beforeEach(() => {
  server = new TestServer();
  environment = {
    database: server.database,
    gateway: mockAccountGateway(server),
    now: NOW,
    random: testRandom,
  };
});

function runSetup(overrides = {}) {
  return setUpProvider({ ...INPUT, ...overrides }, environment);
}

async function listOperatorActions() {
  const events = await server.listDocuments('pendingAuditEvents');
  return events
    .filter((event) => event.actorId === 'operator')
    .map((event) => event.action)
    .sort();
}

describe('setUpProvider', () => {
  it('creates a provider with an invited admin', async () => {
    const admin = await runSetup();
    expect(admin).toMatchObject({
      role: 'admin',
      mfaEnrolled: false,
      invitedAt: NOW.toISOString(),
    });
    expect(await server.listDocuments('providers')).toMatchObject([
      { id: admin.providerId, name: INPUT.name },
    ]);
  });

  it('audits the provider and the invitation', async () => {
    await runSetup();
    expect(await listOperatorActions()).toEqual(['people.invited', 'people.provider_created']);
  });

  it('changes and sends nothing when it runs again', async () => {
    await runSetup();
    const storedWrites = server.database.exportWrites();
    await runSetup();
    expect(server.database.exportWrites()).toEqual(storedWrites);
    expect(environment.gateway.sendInvitation).toHaveBeenCalledTimes(1);
  });

  it('completes a failed invitation when it runs again', async () => {
    environment.gateway.sendInvitation.mockRejectedValueOnce(new Error('connection refused'));
    expect((await runSetup()).accountStatus).toBe('invitation_pending');
    expect((await runSetup()).accountStatus).toBe('ready');
  });

  it('corrects adminEmail before the admin has signed in', async () => {
    const { id } = await runSetup({ adminEmail: 'mistyped@example.org' });
    expect(await runSetup()).toMatchObject({ id, email: INPUT.adminEmail });
  });

  it('refuses another adminEmail once the admin has signed in', async () => {
    const { id } = await runSetup();
    await server.updateDocument('users', id, { mfaEnrolled: true });
    await expect(runSetup({ adminEmail: 'other@example.org' })).rejects.toMatchObject({
      code: 'common.conflict',
    });
  });

  it('refuses the email of another provider’s admin', async () => {
    await runSetup();
    await expect(runSetup({ accreditationNo: 'SDP-2' })).rejects.toMatchObject({
      code: 'people.email_in_use',
    });
  });
});

describe('resetAdminMfa', () => {
  it('is audited', async () => {
    await runSetup();
    await resetAdminMfa(INPUT.adminEmail, environment);
    expect(await listOperatorActions()).toContain('people.mfa_reset');
  });

  it.each([{ role: 'mentor' }, { active: false }])('refuses a user with %j', async (fields) => {
    const { id } = await runSetup();
    await server.updateDocument('users', id, fields);
    await expect(resetAdminMfa(INPUT.adminEmail, environment)).rejects.toMatchObject({
      code: 'common.not_found',
    });
  });
});
