import type { AccountGateway } from '@/domain/people/accountEffects';

/** Users in memory have no Auth account and no mailbox, so every step succeeds at once. */
export const memoryAccountGateway: AccountGateway = {
  syncAuthAccount: async () => 'synced',
  sendInvitation: async () => {},
  logFailure: () => {},
};
