import type { DecodedIdToken } from 'firebase-admin/auth';
import { assertRole } from '@/domain/commands/authorization';
import type { TokenClaims } from '@/domain/people/checkAccess';
import { ROLES, type User } from '@/domain/people/types';
import { authenticateFirstFactor } from '../common/authentication';
import { auth } from '../common/firebase';

const STAFF_ROLES = ROLES.filter((role) => role !== 'learner');

export interface StaffSignIn {
  user: User;
  claims: TokenClaims;
  /** Changes when the account's password or email address changes, or its tokens are revoked. */
  credentialVersion: string;
}

/** Authenticates a staff member who has entered their password and needs a sign-in code. */
export async function authenticateStaffSignIn(
  token: DecodedIdToken | undefined,
): Promise<StaffSignIn> {
  const { user, claims } = await authenticateFirstFactor(token);
  assertRole(user, STAFF_ROLES);
  const { tokensValidAfterTime = '' } = await auth.getUser(user.id);
  return { user, claims, credentialVersion: tokensValidAfterTime };
}
