import { GrpcStatus } from 'firebase-admin/firestore';
import { AppError } from '@/domain/common/errors';
import { muteErrorLog } from '@/tests/support/muteErrorLog';
import { convertToHttpsError } from './httpErrors';

beforeAll(muteErrorLog);

describe('convertToHttpsError', () => {
  it.each([
    ['common.invalid_input', 400],
    ['logbook.overlap', 400],
    ['common.unauthenticated', 401],
    ['common.account_disabled', 403],
    ['common.not_found', 404],
    ['common.rate_limited', 429],
  ])('sends %s with status %d and its params', (code, status) => {
    expect(convertToHttpsError(new AppError(code, 'message', { limit: 5 }))).toMatchObject({
      httpErrorCode: { status },
      details: { code, params: { limit: 5 } },
    });
  });

  it('sends transaction contention as common.server with status 503', () => {
    const error = Object.assign(new Error('Too much contention'), { code: GrpcStatus.ABORTED });
    expect(convertToHttpsError(error)).toMatchObject({
      httpErrorCode: { status: 503 },
      details: { code: 'common.server' },
    });
  });

  it('sends an unexpected error as common.server without its message', () => {
    const httpsError = convertToHttpsError(new Error('cannot reach smtp://user:secret@host'));
    expect(httpsError.details).toEqual({ code: 'common.server', params: {} });
    expect(JSON.stringify(httpsError)).not.toContain('secret');
  });
});
