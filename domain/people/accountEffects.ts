import { splitIntoBatches } from '@/domain/common/arrays';
import { requireDocument } from '@/domain/database/reader';
import type { ServerDatabase } from '@/domain/database/ServerDatabase';
import { updateDocument } from '@/domain/database/writes';
import type { AccountStatus, Provider, User } from './types';

// Mail servers limit the simultaneous connections of one client.
const MAX_CONCURRENT_EFFECT_COUNT = 3;

/** Requests the Auth and SMTP work that the user's accountStatus names. */
export interface AccountEffect {
  userId: string;
}

export interface AccountGateway {
  /** Gives the Auth account the user's email and claims, unless another account has that email. */
  syncAuthAccount(user: User): Promise<'synced' | 'email_in_use'>;
  sendInvitation(user: User, provider: Provider): Promise<void>;
  logFailure(user: User, error: unknown): void;
}

export interface AccountEnvironment {
  database: ServerDatabase;
  gateway: AccountGateway;
  now: Date;
  /** Once it is aborted, no further effect starts, and those users keep their accountStatus. */
  signal?: AbortSignal;
}

/** Returns the status to store with a change of claims. It keeps an invitation that is due. */
export function getSyncPendingStatus({ accountStatus }: User): AccountStatus {
  return accountStatus === 'ready' ? 'sync_pending' : accountStatus;
}

function hasSameAuthFields(left: User, right: User): boolean {
  return (
    left.email === right.email && left.role === right.role && left.mfaEnrolled === right.mfaEnrolled
  );
}

/** Returns the user fields that record the outcome. */
async function provisionAccount(
  user: User,
  { database, gateway, now }: AccountEnvironment,
): Promise<Partial<User>> {
  if ((await gateway.syncAuthAccount(user)) === 'email_in_use') {
    return { accountStatus: 'email_in_use' };
  }
  if (user.accountStatus === 'sync_pending') {
    return { accountStatus: 'ready' };
  }
  if (!user.active) {
    return { accountStatus: 'invitation_pending' };
  }
  await gateway.sendInvitation(user, await requireDocument(database, 'providers', user.providerId));
  return { accountStatus: 'ready', invitedAt: now.toISOString() };
}

function recordOutcome(database: ServerDatabase, user: User, fields: Partial<User>): Promise<void> {
  return database.runTransaction(async (reader) => {
    // After a concurrent command, Auth may hold the older of the two values.
    const latestUser = await requireDocument(reader, 'users', user.id);
    const update = hasSameAuthFields(user, latestUser)
      ? fields
      : { accountStatus: getSyncPendingStatus(latestUser) };
    return { writes: [updateDocument('users', user.id, update)], result: undefined };
  });
}

async function runAccountEffect(
  { userId }: AccountEffect,
  environment: AccountEnvironment,
): Promise<void> {
  const { database, gateway } = environment;
  const user = await requireDocument(database, 'users', userId);
  if (user.accountStatus === 'ready') {
    return;
  }
  try {
    await recordOutcome(database, user, await provisionAccount(user, environment));
  } catch (error) {
    gateway.logFailure(user, error);
  }
}

/**
 * Idempotent. An Auth or SMTP failure does not reject, so one bad mailbox cannot stop a batch: the
 * user keeps an incomplete accountStatus, which the app shows and `retryAccountSetup` completes.
 */
export async function runAccountEffects(
  effects: AccountEffect[],
  environment: AccountEnvironment,
): Promise<void> {
  for (const batch of splitIntoBatches(effects, MAX_CONCURRENT_EFFECT_COUNT)) {
    if (environment.signal?.aborted) {
      return;
    }
    await Promise.all(batch.map((effect) => runAccountEffect(effect, environment)));
  }
}
