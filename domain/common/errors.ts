/** `area.name`. The app shows the text at `errors.name` in that area's locale file. */
export type ErrorCode = `${string}.${string}`;
export type ErrorParams = Record<string, string | number>;

/** The part of an error that crosses the network and is persisted in the sync queue. */
export interface ErrorDetails {
  code: ErrorCode;
  params: ErrorParams;
}

/** An expected failure. message is for programmers; code and params select the user's text. */
export class AppError extends Error implements ErrorDetails {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, message: string, params: ErrorParams = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'common.network',
  'common.timeout',
  'common.rate_limited',
  'common.server',
];

const SESSION_ERROR_CODES: ErrorCode[] = ['common.unauthenticated', 'common.account_disabled'];

export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof AppError
    ? { code: error.code, params: error.params }
    : { code: 'common.unknown', params: {} };
}

/** True when the same request can succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.includes(getErrorDetails(error).code);
}

/** True when the server refused the sign-in itself, whatever the request was. */
export function isSessionError(error: unknown): boolean {
  return SESSION_ERROR_CODES.includes(getErrorDetails(error).code);
}
