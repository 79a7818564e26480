import { extractVerifyCode } from './verifyCode';

const PREFIX = 'https://khono.example/verifyStatement/';
const VERIFY_CODE = 'a1B2c3D4e5F6g7H8i9J0kL';

describe('extractVerifyCode', () => {
  it('returns the verifyCode that follows qrCodePrefix', () => {
    expect(extractVerifyCode(PREFIX + VERIFY_CODE, PREFIX)).toBe(VERIFY_CODE);
  });

  it.each([
    `https://other.example/verifyStatement/${VERIFY_CODE}`,
    `https://khono.example.other.example/verifyStatement/${VERIFY_CODE}`,
    `https://other.example/?next=${PREFIX}${VERIFY_CODE}`,
    `http://khono.example/verifyStatement/${VERIFY_CODE}`,
    `${PREFIX}${VERIFY_CODE}/more`,
    PREFIX,
    VERIFY_CODE,
  ])('returns null for %s', (qrCodeText) => {
    expect(extractVerifyCode(qrCodeText, PREFIX)).toBeNull();
  });
});
