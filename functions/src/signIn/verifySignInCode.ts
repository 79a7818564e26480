import * as z from 'zod/mini';
import { createPendingEventWrite } from '@/domain/audit/pendingEvents';
import type { AuditEntry } from '@/domain/audit/types';
import type { AppError } from '@/domain/common/errors';
import { parseInput } from '@/domain/common/parseInput';
import { createId } from '@/domain/common/random';
import { updateDocument, type Write } from '@/domain/database/writes';
import { assertSignInCurrent } from '@/domain/people/checkAccess';
import type { User } from '@/domain/people/types';
import { addWrites, createReader } from '../common/database';
import { defineCallable } from '../common/defineCallable';
import { auth, firestore } from '../common/firebase';
import { random } from '../common/random';
import { SIGNING_KEY } from '../common/settings';
import { authenticateStaffSignIn, type StaffSignIn } from './authenticateStaffSignIn';
import { assertCredentialUnchanged, attemptCode, CODE_LENGTH } from './codeState';
import { getCodeStateReference, readCodeState } from './codeStore';

const inputSchema = z.object({ code: z.string().check(z.length(CODE_LENGTH), z.regex(/^\d+$/)) });

function createMfaEnrolmentWrites(user: User, now: Date): Write[] {
  const auditEntry: AuditEntry = {
    action: 'audit.mfa_enrolled',
    entity: 'users',
    entityId: user.id,
    label: user.fullName,
    subject: user,
    details: {},
  };
  return [
    updateDocument('users', user.id, { mfaEnrolled: true }),
    createPendingEventWrite(createId(random), auditEntry, user, now),
  ];
}

/** Returns null when code is accepted. The transaction makes concurrent attempts count too. */
function commitAttempt(signIn: StaffSignIn, code: string, now: Date): Promise<AppError | null> {
  const { claims, credentialVersion } = signIn;
  return firestore.runTransaction(async (transaction) => {
    // Read again, so that an enrolment cannot overwrite a concurrent MFA reset.
    const user = await createReader(transaction).getDocument('users', signIn.user.id);
    assertSignInCurrent(user, claims);
    const currentState = await readCodeState(transaction, user);
    assertCredentialUnchanged(currentState, credentialVersion);

    const { state, error } = attemptCode(currentState, code, now);
    transaction.set(getCodeStateReference(user), error ? state : { ...state, credentialVersion });
    if (!error && !user.mfaEnrolled) {
      addWrites(transaction, createMfaEnrolmentWrites(user, now));
    }
    return error;
  });
}

export const verifySignInCode = defineCallable({ secrets: [SIGNING_KEY] }, async (request) => {
  const signIn = await authenticateStaffSignIn(request.auth?.token);
  const { code } = parseInput(inputSchema, request.data);
  const error = await commitAttempt(signIn, code, new Date());
  if (error) {
    throw error;
  }
  const { id, role, providerId } = signIn.user;
  if (request.auth?.token.mfaEnrolled !== true) {
    await auth.setCustomUserClaims(id, { role, providerId, mfaEnrolled: true });
  }
  // A custom token's claims override the account's, so role and providerId must stay out of it.
  return { customToken: await auth.createCustomToken(id, { mfaVerified: true }) };
});
