import { createFileBytes } from '@/dev/fakes/createFileBytes';
import { getFunctionsBaseUrl } from '@/dev/ports';
import { createHttpMediaServices } from '@/services/media/createHttpMediaServices';
import { sendFile } from '@/tests/support/builders/media';

export function createMediaServices(idToken) {
  return createHttpMediaServices({
    functionsBaseUrl: getFunctionsBaseUrl(),
    getIdToken: async () => idToken,
  });
}

export async function uploadFile(
  { mediaStore },
  name = 'photo.jpg',
  bytes = createFileBytes(name),
) {
  return mediaStore.complete(await sendFile(mediaStore, name, bytes));
}
