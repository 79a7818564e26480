import { AppError, getErrorDetails } from '@/domain/common/errors';
import { isLocalFile, THUMBNAIL_NAME } from '@/domain/media/files';
import { CHUNK_BYTES } from '@/domain/media/limits';
import type { MediaReference } from '@/domain/media/schemas';
import type { AnyFile, LocalFile } from '@/domain/media/types';
import type { FileDirectory } from '@/services/files/FileServices';
import type { UploadState } from '@/services/sync/types';
import type { MediaStore } from './MediaStore';

type UploadsByPath = Record<string, UploadState>;

interface UploadHooks {
  /** Runs before each request, and rejects to interrupt the upload. */
  assertCanSend(): Promise<void>;
  saveProgress(uploadsByPath: UploadsByPath): Promise<void>;
}

/** Uploads the files of one record, one chunk at a time, from where an earlier attempt stopped. */
export class FileUploader {
  constructor(
    private readonly mediaStore: MediaStore,
    private readonly directory: FileDirectory,
    private uploadsByPath: UploadsByPath,
    private readonly hooks: UploadHooks,
  ) {}

  /** Calls submit once the server has confirmed every file. Restarts uploads that have expired. */
  async uploadAndSubmit<Result>(
    files: readonly AnyFile[],
    submit: (media: MediaReference[]) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await submit(await this.uploadFiles(files));
    } catch (error) {
      if (getErrorDetails(error).code !== 'media.upload_expired') {
        throw error;
      }
      this.uploadsByPath = {};
      return submit(await this.uploadFiles(files));
    }
  }

  private async uploadFiles(files: readonly AnyFile[]): Promise<MediaReference[]> {
    const references: MediaReference[] = [];
    for (const file of files) {
      const { key, thumbnailKey } = isLocalFile(file) ? await this.uploadLocalFile(file) : file;
      references.push({ key, thumbnailKey });
    }
    return references;
  }

  private async uploadLocalFile({ path, name, thumbnailPath }: LocalFile): Promise<MediaReference> {
    return {
      key: await this.uploadPath(path, name),
      thumbnailKey: thumbnailPath && (await this.uploadPath(thumbnailPath, THUMBNAIL_NAME)),
    };
  }

  private async uploadPath(path: string, name: string): Promise<string> {
    const savedState = this.uploadsByPath[path];
    if (savedState?.isComplete) {
      return savedState.uploadId;
    }
    const sizeBytes = await this.directory.getFileSize(path);
    if (sizeBytes === null) {
      throw new AppError('media.file_missing', `path ${path} does not exist`);
    }

    await this.hooks.assertCanSend();
    const uploadId = savedState?.uploadId ?? (await this.mediaStore.createUpload(name, sizeBytes));
    // The server may hold a chunk whose response was lost, so its offset decides.
    let confirmedOffset = savedState
      ? await this.mediaStore.putChunk(uploadId, 0, new Uint8Array())
      : 0;
    while (confirmedOffset < sizeBytes) {
      await this.saveState(path, { uploadId, confirmedOffset, isComplete: false });
      const bytes = await this.directory.readChunk(path, confirmedOffset, CHUNK_BYTES);
      await this.hooks.assertCanSend();
      confirmedOffset = await this.mediaStore.putChunk(uploadId, confirmedOffset, bytes);
    }
    await this.hooks.assertCanSend();
    await this.mediaStore.complete(uploadId);
    await this.saveState(path, { uploadId, confirmedOffset, isComplete: true });
    return uploadId;
  }

  private async saveState(path: string, state: UploadState): Promise<void> {
    this.uploadsByPath = { ...this.uploadsByPath, [path]: state };
    await this.hooks.saveProgress(this.uploadsByPath);
  }
}
