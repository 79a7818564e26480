import type { FakeFile } from '@/dev/fakes/FakeFilePicker';
import { MediaSession } from '@/services/media/MediaSession';
import { DraftStore } from '@/services/storage/DraftStore';
import { DEFAULT_USER_PREFERENCES } from '@/services/storage/preferences';
import { PreferenceStore } from '@/services/storage/PreferenceStore';
import { createSyncTransport } from '@/services/sync/createSyncTransport';
import { SyncQueue } from '@/services/sync/SyncQueue';

/** Opens the queue and media of a user session without React Native, so that it also runs in Node. */
export async function openUploadSession(services, userId: string) {
  const drafts = new DraftStore(services.storage, userId);
  const preferences = new PreferenceStore(services.storage, userId, DEFAULT_USER_PREFERENCES);
  const media = new MediaSession(services, userId, drafts, preferences);
  const transport = createSyncTransport(services, async () => {}, media);
  const queue = new SyncQueue({ ...services, userId, transport, onSessionError() {} });
  await Promise.all([drafts.load(), preferences.load()]);
  await queue.start();
  const stopMedia = media.start(queue);

  return {
    drafts,
    media,
    preferences,
    queue,
    importFile: (file: FakeFile) =>
      media.localFiles.importFile(services.filePicker.createPickedFile(file)),
    enqueueUpload: (name, input, files) =>
      queue.enqueue({
        entityKind: 'document',
        entityId: input.id,
        label: name,
        operation: { type: 'upload', name, input, files, uploadsByPath: {} },
      }),
    /** Resolves once every item is confirmed or has failed. */
    waitUntilSettled: () =>
      new Promise((resolve) => {
        const checkItems = () =>
          queue.getValue().every((item) => item.status === 'failed') && resolve(null);
        queue.subscribe(checkItems);
        checkItems();
      }),
    close() {
      stopMedia();
      queue.stop();
    },
  };
}
