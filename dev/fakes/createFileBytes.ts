import { getFileExtension } from '@/domain/media/fileTypes';

const DEFAULT_SIZE_BYTES = 20 * 1024;

const SIGNATURE_BY_EXTENSION: Record<string, string> = {
  jpg: '\xff\xd8\xff\xe0\x00\x10JFIF\x00',
  mp4: '\x00\x00\x00\x18ftypmp42',
  pdf: '%PDF-1.4\n',
  html: '<!doctype html><script>',
};

/** Returns bytes that start as a file of name's type does. No two of their chunks are equal. */
export function createFileBytes(
  name: string,
  sizeBytes = DEFAULT_SIZE_BYTES,
): Uint8Array<ArrayBuffer> {
  const signature = SIGNATURE_BY_EXTENSION[getFileExtension(name)] ?? '';
  const bytes = new Uint8Array(sizeBytes);
  for (let index = 0; index < sizeBytes; index++) {
    bytes[index] = index < signature.length ? signature.charCodeAt(index) : index % 251;
  }
  return bytes;
}
