/** A cryptographically secure source of random bytes. */
export interface RandomSource {
  getBytes(byteCount: number): Uint8Array;
}

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
// Bytes from this value up would make the first characters of ALPHABET more likely.
const UNBIASED_BYTE_LIMIT = 256 - (256 % ALPHABET.length);
const ID_LENGTH = 20;

export function createRandomString(random: RandomSource, length: number): string {
  let text = '';
  while (text.length < length) {
    const bytes = random.getBytes(length - text.length);
    for (const byte of bytes.filter((value) => value < UNBIASED_BYTE_LIMIT)) {
      text += ALPHABET.charAt(byte % ALPHABET.length);
    }
  }
  return text;
}

export function createId(random: RandomSource): string {
  return createRandomString(random, ID_LENGTH);
}
