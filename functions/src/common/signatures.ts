import { createHmac, timingSafeEqual } from 'node:crypto';
import { SIGNING_KEY } from './settings';

/** The first value names the purpose, so that a signature is valid for that purpose alone. */
export type SignedValues = [purpose: string, ...values: (string | number)[]];

/** Returns the HMAC-SHA-256 of values in hex. The function must list SIGNING_KEY in `secrets`. */
export function createSignature(values: SignedValues): string {
  return createHmac('sha256', SIGNING_KEY.value()).update(JSON.stringify(values)).digest('hex');
}

export function isSignatureValid(values: SignedValues, signature: string): boolean {
  const expectedBytes = Buffer.from(createSignature(values));
  const actualBytes = Buffer.from(signature);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
