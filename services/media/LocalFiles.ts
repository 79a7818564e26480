import type { RandomSource } from '@/domain/common/random';
import type { Unsubscribe } from '@/domain/common/types';
import { listLocalPaths } from '@/domain/media/files';
import type { LocalFile } from '@/domain/media/types';
import { logFailure } from '@/services/common/logFailure';
import type { FileDirectory, FileServices, PickedFile } from '@/services/files/FileServices';
import type { DraftStore } from '@/services/storage/DraftStore';
import type { SyncQueue } from '@/services/sync/SyncQueue';
import type { SyncItem } from '@/services/sync/types';
import { importPickedFile } from './importPickedFile';

function listQueuedPaths(items: SyncItem[]): string[] {
  return items.flatMap(({ operation }) =>
    operation.type === 'upload' ? listLocalPaths(operation.files) : [],
  );
}

/** One user's files that are not on the server yet. Like drafts, they outlive a sign-out. */
export class LocalFiles {
  readonly directory: FileDirectory;

  constructor(
    private readonly services: FileServices & { random: RandomSource },
    userId: string,
  ) {
    this.directory = services.documentDirectory.getSubdirectory(`unsent/${userId}`);
  }

  importFile(pickedFile: PickedFile): Promise<LocalFile> {
    const { imageEncoder, random } = this.services;
    return importPickedFile(pickedFile, { directory: this.directory, imageEncoder, random });
  }

  /**
   * Deletes the files that no draft or queue item names: all of them now, while no form is open,
   * and later those of each item that leaves the queue. Both stores must have loaded.
   */
  startCleanup(queue: SyncQueue, drafts: DraftStore): Unsubscribe {
    // A file that cannot be deleted is found again at the next start.
    const deleteUnreferencedFiles = (paths: string[]): Promise<unknown> => {
      // Each area shapes its own drafts, and a path contains a random id, so a text search finds it.
      const references = JSON.stringify([queue.getValue(), drafts.getValue()]);
      const unreferencedPaths = paths.filter((path) => !references.includes(path));
      return Promise.allSettled(unreferencedPaths.map((path) => this.directory.deleteFile(path)));
    };

    // A draft or item that could not be read may name any of the files.
    if (!queue.hasSkippedItems && !drafts.hasSkippedDrafts) {
      const cleanup = this.directory
        .listFiles()
        .then((files) => deleteUnreferencedFiles(files.map((file) => file.name)));
      void logFailure('Deleting unreferenced files', cleanup);
    }

    let previousItems = queue.getValue();
    return queue.subscribe(() => {
      const itemIds = new Set(queue.getValue().map((item) => item.id));
      const removedPaths = listQueuedPaths(previousItems.filter((item) => !itemIds.has(item.id)));
      previousItems = queue.getValue();
      if (removedPaths.length > 0) {
        void deleteUnreferencedFiles(removedPaths);
      }
    });
  }
}
