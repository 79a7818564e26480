import {
  onCall,
  type CallableOptions,
  type CallableRequest,
  type HttpsFunction,
} from 'firebase-functions/https';
import { AppError } from '@/domain/common/errors';
import { convertToHttpsError } from './httpErrors';

export const DEFAULT_MAX_REQUEST_BYTES = 256 * 1024;

interface Options extends CallableOptions {
  maxRequestBytes?: number;
}

/** Adds the request size limit and the error mapping to onCall. The handler authenticates. */
export function defineCallable<Result>(
  { maxRequestBytes = DEFAULT_MAX_REQUEST_BYTES, ...options }: Options,
  handleRequest: (request: CallableRequest<unknown>) => Promise<Result>,
): HttpsFunction {
  return onCall(options, async (request) => {
    try {
      const requestBytes = request.rawRequest.rawBody.length;
      if (requestBytes > maxRequestBytes) {
        throw new AppError(
          'common.request_too_large',
          `requestBytes ${requestBytes} exceeds maxRequestBytes ${maxRequestBytes}`,
        );
      }
      return await handleRequest(request);
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });
}
