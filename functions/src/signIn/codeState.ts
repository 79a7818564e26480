import { AppError } from '@/domain/common/errors';
import type { User } from '@/domain/people/types';
import { createSignature, isSignatureValid, type SignedValues } from '../common/signatures';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPT_COUNT = 5;
const FIRST_RESEND_DELAY_SECONDS = 30;

/** The document `signInCodes/{userId}`. Closed to clients. */
export interface CodeState {
  userId: string;
  activeCode: { hash: string; expiresAtMs: number; attemptCount: number } | null;
  /** Codes sent since the last accepted code or MFA reset. */
  sentCount: number;
  resendAtMs: number;
  /** The user's mfaResetAt when this state was created. */
  mfaResetAt: number | null;
  /** The Auth account's tokensValidAfterTime when a code was last accepted. */
  credentialVersion: string | null;
}

export interface Attempt {
  state: CodeState;
  /** Returned and not thrown, because the state of a failed attempt must be committed too. */
  error: AppError | null;
}

function getSignedValues(state: CodeState, code: string): SignedValues {
  return ['signInCode', state.userId, code];
}

/** An MFA reset discards storedState, with its code and its limits. */
export function getCurrentState(user: User, storedState: CodeState | undefined): CodeState {
  if (storedState?.mfaResetAt === user.mfaResetAt) {
    return storedState;
  }
  return {
    userId: user.id,
    activeCode: null,
    sentCount: 0,
    resendAtMs: 0,
    mfaResetAt: user.mfaResetAt,
    credentialVersion: null,
  };
}

/** One mailbox receives both password links and codes, so it must not be enough to sign in. */
export function assertCredentialUnchanged(state: CodeState, credentialVersion: string): void {
  if (state.credentialVersion !== null && state.credentialVersion !== credentialVersion) {
    throw new AppError(
      'account.mfa_reset_required',
      `the password of userId ${state.userId} changed after MFA enrolment`,
    );
  }
}

/** Doubles with each unused code, which limits a year of resends to about 100 attempts. */
export function getResendDelaySeconds(sentCount: number): number {
  return FIRST_RESEND_DELAY_SECONDS * 2 ** (sentCount - 1);
}

/** Counts one more code against the resend limit and invalidates the previous code. */
export function reserveCode(state: CodeState, now: Date): CodeState {
  const seconds = Math.ceil((state.resendAtMs - now.getTime()) / 1000);
  if (seconds > 0) {
    throw new AppError(
      'account.code_resend_limited',
      `userId ${state.userId} can request another code in ${seconds} seconds`,
      { seconds },
    );
  }
  const sentCount = state.sentCount + 1;
  const resendAtMs = now.getTime() + getResendDelaySeconds(sentCount) * 1000;
  return { ...state, activeCode: null, sentCount, resendAtMs };
}

export function activateCode(state: CodeState, code: string, now: Date): CodeState {
  const hash = createSignature(getSignedValues(state, code));
  const expiresAtMs = now.getTime() + CODE_LIFETIME_MINUTES * 60_000;
  return { ...state, activeCode: { hash, expiresAtMs, attemptCount: 0 } };
}

function createAttemptError(attemptCount: number): AppError {
  const remainingCount = MAX_ATTEMPT_COUNT - attemptCount;
  const message = `${attemptCount} of ${MAX_ATTEMPT_COUNT} attempts had an incorrect code`;
  return remainingCount > 0
    ? new AppError('account.code_incorrect', message, { remainingCount })
    : new AppError('account.code_attempts_exceeded', message);
}

export function attemptCode(state: CodeState, code: string, now: Date): Attempt {
  const { activeCode, userId } = state;
  if (!activeCode || now.getTime() >= activeCode.expiresAtMs) {
    const error = new AppError('account.code_expired', `userId ${userId} has no unexpired code`);
    return { state, error };
  }
  if (activeCode.attemptCount >= MAX_ATTEMPT_COUNT) {
    return { state, error: createAttemptError(activeCode.attemptCount) };
  }
  if (!isSignatureValid(getSignedValues(state, code), activeCode.hash)) {
    const attemptCount = activeCode.attemptCount + 1;
    return {
      state: { ...state, activeCode: { ...activeCode, attemptCount } },
      error: createAttemptError(attemptCount),
    };
  }
  return { state: { ...state, activeCode: null, sentCount: 0, resendAtMs: 0 }, error: null };
}
