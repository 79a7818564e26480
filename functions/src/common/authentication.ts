import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import { AppError } from '@/domain/common/errors';
import {
  assertSignInCurrent,
  isSignInCodeRequired,
  type TokenClaims,
} from '@/domain/people/checkAccess';
import type { User } from '@/domain/people/types';
import { database } from './database';
import { auth } from './firebase';

const BEARER_PREFIX = 'Bearer ';

/**
 * Accepts staff who have not entered their sign-in code yet. Reads the user document on every call,
 * because an ID token outlives a deactivation, a role change and an MFA reset.
 */
export async function authenticateFirstFactor(
  token: DecodedIdToken | undefined,
): Promise<{ user: User; claims: TokenClaims }> {
  if (!token) {
    throw new AppError('common.unauthenticated', 'the request has no valid ID token');
  }
  const user = await database.getDocument('users', token.uid);
  const claims: TokenClaims = {
    role: token.role,
    providerId: token.providerId,
    mfaVerified: token.mfaVerified,
    authTime: token.auth_time,
  };
  assertSignInCurrent(user, claims);
  return { user, claims };
}

export async function authenticateToken(token: DecodedIdToken | undefined): Promise<User> {
  const { user, claims } = await authenticateFirstFactor(token);
  if (isSignInCodeRequired(user, claims)) {
    throw new AppError('common.unauthenticated', `role ${user.role} needs the mfaVerified claim`);
  }
  return user;
}

/** Authenticates a plain HTTP request by the ID token in its Authorization header. */
export async function authenticateHttpRequest(request: Request): Promise<User> {
  const header = request.get('Authorization');
  const token = header?.startsWith(BEARER_PREFIX)
    ? await auth.verifyIdToken(header.slice(BEARER_PREFIX.length)).catch(() => undefined)
    : undefined;
  return authenticateToken(token);
}
