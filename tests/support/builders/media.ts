import { createDemoMediaServices } from '@/demo/backend/createDemoMediaServices';
import { createFileBytes } from '@/dev/fakes/createFileBytes';
import { listChunkOffsets } from '@/domain/media/chunks';
import { CHUNK_BYTES } from '@/domain/media/limits';
import type { MediaStore } from '@/services/media/MediaStore';
import type { TestServer } from '../testServer';

export function createTestMediaServices(server: TestServer, user: { id: string }) {
  return createDemoMediaServices(server, { getNow: () => server.now }, () => user.id);
}

/** Sends every chunk, and returns the id of the upload without completing it. */
export async function sendFile(store: MediaStore, name: string, bytes = createFileBytes(name)) {
  const id = await store.createUpload(name, bytes.length);
  for (const offset of listChunkOffsets(0, bytes.length)) {
    await store.putChunk(id, offset, bytes.slice(offset, offset + CHUNK_BYTES));
  }
  return id;
}

/** Returns one element of a command's `media` input. */
export async function uploadTestFile(
  server: TestServer,
  user: { id: string },
  { name = 'photo.jpg', sizeBytes = 1024, isComplete = true } = {},
) {
  const { mediaStore } = createTestMediaServices(server, user);
  const key = await sendFile(mediaStore, name, createFileBytes(name, sizeBytes));
  if (isComplete) {
    await mediaStore.complete(key);
  }
  return { key, thumbnailKey: null };
}
