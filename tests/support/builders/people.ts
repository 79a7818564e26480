import { sampleUserByRole } from '@/demo/sampleData/users';

export function buildInvitation(overrides = {}) {
  return {
    role: 'learner',
    fullName: 'Tšhego Muḓau',
    email: 'tshego@example.org',
    identityNumber: '',
    registrationNumber: '',
    enrolment: null,
    ...overrides,
  };
}

/** The input of an updateUser command that changes only the overrides. */
export function buildUserUpdate({ id, fullName, email }, overrides = {}) {
  return { userId: id, fullName, email, identityNumber: '', registrationNumber: '', ...overrides };
}

/** Invites a user as the sample admin and returns the stored document. */
export async function inviteTestUser(server, overrides = {}) {
  const { userId } = await server.runCommand(
    sampleUserByRole.admin,
    'inviteUser',
    buildInvitation(overrides),
  );
  return server.getDocument('users', userId);
}

/** Gives the server a gateway of Jest mocks that succeed, and returns it. */
export function mockAccountGateway(server) {
  server.accountGateway = {
    syncAuthAccount: jest.fn().mockResolvedValue('synced'),
    sendInvitation: jest.fn().mockResolvedValue(undefined),
    logFailure: jest.fn(),
  };
  return server.accountGateway;
}
