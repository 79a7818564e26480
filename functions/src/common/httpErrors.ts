import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError, type FunctionsErrorCode, type Response } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { AppError, getErrorDetails, type ErrorCode } from '@/domain/common/errors';

/** Any other code is a refusal by a business rule: `failed-precondition`, HTTP 400. */
const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  'common.invalid_input': 'invalid-argument',
  'common.request_too_large': 'invalid-argument',
  'common.unauthenticated': 'unauthenticated',
  'common.account_disabled': 'permission-denied',
  'common.permission_denied': 'permission-denied',
  'common.not_found': 'not-found',
  'common.rate_limited': 'resource-exhausted',
  'account.code_resend_limited': 'resource-exhausted',
  'common.server': 'unavailable',
};

function isContentionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED;
}

/** The result's `details` are always ErrorDetails. An unexpected error is logged, not disclosed. */
export function convertToHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, getErrorDetails(error));
  }
  logger.error('The request failed', error);
  const status = isContentionError(error) ? 'unavailable' : 'internal';
  return new HttpsError(status, 'the request failed on the server and can be retried', {
    code: 'common.server',
    params: {},
  });
}

/** Answers a plain HTTP request with the status and JSON body that a callable would send. */
export function sendErrorResponse(response: Response, error: unknown): void {
  const httpsError = convertToHttpsError(error);
  response.status(httpsError.httpErrorCode.status).json({ error: httpsError.toJSON() });
}
