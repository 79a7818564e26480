import * as z from 'zod/mini';

export const VERIFY_CODE_LENGTH = 22;

const VERIFY_CODE_PATTERN = new RegExp(`^[A-Za-z0-9]{${VERIFY_CODE_LENGTH}}$`);

export const verificationRequestSchema = z.object({
  verifyCode: z.string().check(z.trim(), z.regex(VERIFY_CODE_PATTERN, 'credentials.invalid_code')),
});

export function isVerifyCode(text: string): boolean {
  return VERIFY_CODE_PATTERN.test(text);
}

/** Returns null unless qrCodeText is exactly qrCodePrefix followed by a verifyCode. */
export function extractVerifyCode(qrCodeText: string, qrCodePrefix: string): string | null {
  const verifyCode = qrCodeText.slice(qrCodePrefix.length);
  return qrCodeText.startsWith(qrCodePrefix) && isVerifyCode(verifyCode) ? verifyCode : null;
}
