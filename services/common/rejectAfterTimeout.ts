import { AppError } from '@/domain/common/errors';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Stops waiting for request. It is not aborted and may still take effect. */
export function rejectAfterTimeout<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('common.timeout', `no response within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
