import { AppError } from '@/domain/common/errors';
import type { RandomSource } from '@/domain/common/random';
import type { Unsubscribe } from '@/domain/common/types';
import { isLocalFile, THUMBNAIL_NAME } from '@/domain/media/files';
import type { MediaReference } from '@/domain/media/schemas';
import type { AnyFile, FileLocation } from '@/domain/media/types';
import type { Connectivity } from '@/services/device/Connectivity';
import type { FileServices } from '@/services/files/FileServices';
import type { DraftStore } from '@/services/storage/DraftStore';
import type { UserPreferences } from '@/services/storage/preferences';
import type { PreferenceStore } from '@/services/storage/PreferenceStore';
import type { SyncQueue } from '@/services/sync/SyncQueue';
import type { SendContext, UploadOperation } from '@/services/sync/types';
import { FileUploader } from './FileUploader';
import { LocalFiles } from './LocalFiles';
import { MediaCache } from './MediaCache';
import type { MediaBackendServices } from './MediaStore';
import { recoverInterruptedPick } from './pickRecovery';

const MAX_CACHE_BYTES = 150 * 1024 * 1024;
const MAX_ATTACHMENT_CACHE_BYTES = 300 * 1024 * 1024;

export type CacheName = 'cache' | 'attachmentCache';

interface MediaSessionServices extends MediaBackendServices, FileServices {
  connectivity: Connectivity;
  random: RandomSource;
}

/** One signed-in user's unsent files, uploads and downloads. */
export class MediaSession {
  readonly localFiles: LocalFiles;
  /** Evidence and documents. */
  readonly cache: MediaCache;
  /** Lesson attachments, which the system must not delete while a learner is offline. */
  readonly attachmentCache: MediaCache;

  constructor(
    private readonly services: MediaSessionServices,
    userId: string,
    private readonly drafts: DraftStore,
    private readonly preferences: PreferenceStore<UserPreferences>,
  ) {
    const mediaDirectory = services.cacheDirectory.getSubdirectory(`media/${userId}`);
    const attachmentDirectory = services.documentDirectory.getSubdirectory(`attachments/${userId}`);
    this.localFiles = new LocalFiles(services, userId);
    this.cache = new MediaCache(services, mediaDirectory, MAX_CACHE_BYTES);
    this.attachmentCache = new MediaCache(
      services,
      attachmentDirectory,
      MAX_ATTACHMENT_CACHE_BYTES,
    );
  }

  /** Call it once the drafts and syncQueue have loaded. */
  start(syncQueue: SyncQueue): Unsubscribe {
    const { services, localFiles, drafts, preferences } = this;
    recoverInterruptedPick(services.filePicker, localFiles, drafts).catch((error) =>
      console.warn('The interrupted pick was not recovered', error),
    );
    const stopCleanup = localFiles.startCleanup(syncQueue, drafts);
    // Turning uploadsOnWifiOnly off must not wait for the backoff of a paused upload.
    const unsubscribe = preferences.subscribe(() => syncQueue.sendWaitingItems());
    return () => {
      stopCleanup();
      unsubscribe();
      this.cache.close();
      this.attachmentCache.close();
    };
  }

  async clearCaches(): Promise<void> {
    await Promise.all([this.cache.clear(), this.attachmentCache.clear()]);
  }

  /** Resolves to a URI on the phone, after downloading a file that is only on the server. */
  async getUri(location: FileLocation, cacheName: CacheName): Promise<string> {
    return 'path' in location
      ? this.localFiles.directory.getUri(location.path)
      : this[cacheName].getUri(location);
  }

  /** Uploads the files of a queued operation, and resolves to the result of submit. */
  sendUpload<Result>(
    operation: UploadOperation,
    { signal, saveOperation }: SendContext,
    submit: (media: MediaReference[]) => Promise<Result>,
  ): Promise<Result> {
    const { mediaStore } = this.services;
    const uploader = new FileUploader(
      mediaStore,
      this.localFiles.directory,
      operation.uploadsByPath,
      {
        assertCanSend: async () => {
          signal.throwIfAborted();
          await this.assertNetworkAllowed();
        },
        saveProgress: (uploadsByPath) => saveOperation({ ...operation, uploadsByPath }),
      },
    );
    return uploader.uploadAndSubmit(operation.files, async (media) => {
      await this.cacheUploadedFiles(operation.files, media);
      signal.throwIfAborted();
      return submit(media);
    });
  }

  private async assertNetworkAllowed(): Promise<void> {
    const { uploadsOnWifiOnly } = this.preferences.getValue();
    if (uploadsOnWifiOnly && !(await this.services.connectivity.getState()).isWifi) {
      throw new AppError('common.network', 'uploadsOnWifiOnly is true and isWifi is false');
    }
  }

  /** A file that does not fit in the cache is downloaded when it is opened. */
  private async cacheUploadedFiles(files: AnyFile[], media: MediaReference[]): Promise<void> {
    const { directory } = this.localFiles;
    await Promise.allSettled(
      media.map(async ({ key, thumbnailKey }, index) => {
        const file = files[index];
        if (!file || !isLocalFile(file)) {
          return;
        }
        if (thumbnailKey && file.thumbnailPath) {
          const thumbnail = { key: thumbnailKey, name: THUMBNAIL_NAME };
          await this.cache.addFile(thumbnail, directory.getUri(file.thumbnailPath));
        }
        await this.cache.addFile({ key, name: file.name }, directory.getUri(file.path));
      }),
    );
  }
}
