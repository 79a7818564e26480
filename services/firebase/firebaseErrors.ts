import { FirebaseError } from 'firebase/app';
import { AppError, type ErrorCode, type ErrorDetails } from '@/domain/common/errors';
import { rejectAfterTimeout } from '@/services/common/rejectAfterTimeout';

/** Firestore and callable functions share the gRPC status names; Auth prefixes its own. */
const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'account.wrong_credentials',
  'auth/invalid-email': 'account.wrong_credentials',
  'auth/invalid-refresh-token': 'common.unauthenticated',
  'auth/invalid-user-token': 'common.unauthenticated',
  'auth/network-request-failed': 'common.network',
  'auth/too-many-requests': 'common.rate_limited',
  'auth/user-disabled': 'common.account_disabled',
  'auth/user-not-found': 'account.wrong_credentials',
  'auth/user-token-expired': 'common.unauthenticated',
  'auth/wrong-password': 'account.wrong_credentials',
  'deadline-exceeded': 'common.timeout',
  // A callable reports an unreachable server as internal.
  internal: 'common.network',
  'invalid-argument': 'common.invalid_input',
  'not-found': 'common.not_found',
  'permission-denied': 'common.permission_denied',
  'resource-exhausted': 'common.rate_limited',
  unauthenticated: 'common.unauthenticated',
  unavailable: 'common.network',
};

export function convertFirebaseError(error: FirebaseError & { details?: ErrorDetails }): AppError {
  const mappedCode = ERROR_CODE_BY_FIREBASE_CODE[error.code.replace('functions/', '')];
  const code = error.details?.code ?? mappedCode ?? 'common.server';
  return new AppError(code, `${error.code}: ${error.message}`, error.details?.params);
}

/** Awaits an SDK call with a timeout, and rejects with an AppError in place of a FirebaseError. */
export async function awaitFirebaseRequest<Result>(
  request: Promise<Result>,
  timeoutMs?: number,
): Promise<Result> {
  try {
    return await rejectAfterTimeout(request, timeoutMs);
  } catch (error) {
    throw error instanceof FirebaseError ? convertFirebaseError(error) : error;
  }
}
