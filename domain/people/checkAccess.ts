import { AppError } from '@/domain/common/errors';
import type { User } from './types';

/** The parts of an ID token that decide access. */
export interface TokenClaims {
  role: unknown;
  providerId: unknown;
  /** Set only on the custom token that a verified sign-in code yields. */
  mfaVerified: unknown;
  /** Epoch seconds. */
  authTime: number;
}

/** Throws when the user document has been deactivated or has changed since the token was issued. */
export function assertSignInCurrent(user: User | null, claims: TokenClaims): asserts user is User {
  if (!user?.active) {
    throw new AppError(
      'common.account_disabled',
      'the user document is missing or has active false',
    );
  }
  if (claims.role !== user.role || claims.providerId !== user.providerId) {
    throw new AppError(
      'common.unauthenticated',
      `the role or providerId claim does not match users/${user.id}`,
    );
  }
  if (user.mfaResetAt && claims.authTime < user.mfaResetAt) {
    throw new AppError(
      'common.unauthenticated',
      `authTime ${claims.authTime} precedes mfaResetAt ${user.mfaResetAt}`,
    );
  }
}

export function isSignInCodeRequired(user: User, claims: TokenClaims): boolean {
  return user.role !== 'learner' && claims.mfaVerified !== true;
}
