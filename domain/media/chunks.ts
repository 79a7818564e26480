import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import { CHUNK_BYTES } from './limits';

export function getChunkId(key: string, chunkOffset: number): string {
  return `${key}_${chunkOffset / CHUNK_BYTES}`;
}

/** Returns the offset of each chunk that holds a byte from startOffset up to, but not at, endOffset. */
export function listChunkOffsets(startOffset: number, endOffset: number): number[] {
  const firstIndex = Math.floor(startOffset / CHUNK_BYTES);
  const chunkCount = Math.ceil(endOffset / CHUNK_BYTES) - firstIndex;
  return Array.from({ length: chunkCount }, (_, index) => (firstIndex + index) * CHUNK_BYTES);
}

/** Yields the bytes from startOffset up to, but not at, endOffset, with one chunk in memory. */
export async function* iterateMediaBytes(
  reader: DocumentReader,
  key: string,
  startOffset: number,
  endOffset: number,
): AsyncGenerator<Uint8Array> {
  for (const chunkOffset of listChunkOffsets(startOffset, endOffset)) {
    const { bytes } = await requireDocument(reader, 'mediaChunks', getChunkId(key, chunkOffset));
    yield bytes.subarray(Math.max(startOffset - chunkOffset, 0), endOffset - chunkOffset);
  }
}
