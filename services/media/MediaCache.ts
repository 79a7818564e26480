import { sumBy } from '@/domain/common/arrays';
import { createSerialRunner } from '@/domain/common/createSerialRunner';
import { getErrorDetails } from '@/domain/common/errors';
import { getFileExtension } from '@/domain/media/fileTypes';
import { CHUNK_BYTES } from '@/domain/media/limits';
import type { RemoteFile } from '@/domain/media/types';
import { Observable } from '@/services/common/Observable';
import type { FileDirectory } from '@/services/files/FileServices';
import type { MediaBackendServices } from './MediaStore';

// Evicting below the limit keeps a full cache from listing its directory on every download.
const EVICTION_TARGET_RATIO = 0.8;

function getCacheName({ key, name }: RemoteFile): string {
  return `${key}.${getFileExtension(name)}`;
}

/**
 * Downloaded files by media key, within maxBytes; the oldest are deleted first. The observable
 * value holds the bytes received by each download in progress.
 */
export class MediaCache extends Observable<Record<string, number>> {
  private readonly pendingUris = new Map<string, Promise<string>>();
  private readonly runEviction = createSerialRunner();
  /** Unknown until the first eviction lists the directory. */
  private totalBytes = Infinity;
  private isClosed = false;

  constructor(
    private readonly backend: MediaBackendServices,
    private readonly directory: FileDirectory,
    private readonly maxBytes: number,
  ) {
    super({});
  }

  /** Resolves to a local URI. Downloads the file unless it is cached, continuing a partial download. */
  getUri(file: RemoteFile): Promise<string> {
    const pendingUri =
      this.pendingUris.get(file.key) ?? this.loadFile(file).finally(() => this.endLoad(file.key));
    this.pendingUris.set(file.key, pendingUri);
    return pendingUri;
  }

  async hasFile(file: RemoteFile): Promise<boolean> {
    return (await this.directory.getFileSize(getCacheName(file))) !== null;
  }

  /** Reads the whole file into memory. */
  async readFile(file: RemoteFile): Promise<Uint8Array> {
    await this.getUri(file);
    const name = getCacheName(file);
    return this.directory.readChunk(name, 0, (await this.directory.getFileSize(name)) ?? 0);
  }

  /** Caches a file that this phone uploaded, so that its owner does not pay to download it. */
  async addFile(file: RemoteFile, sourceUri: string): Promise<void> {
    if (await this.hasFile(file)) {
      return;
    }
    const name = getCacheName(file);
    const temporaryName = `${name}.copy`;
    const sizeBytes = await this.directory.copyFile(sourceUri, temporaryName);
    await this.commitFile(temporaryName, name, sizeBytes);
  }

  /** Stops the downloads in progress. */
  close(): void {
    this.isClosed = true;
  }

  clear(): Promise<void> {
    return this.directory.deleteAllFiles();
  }

  private async loadFile(file: RemoteFile): Promise<string> {
    try {
      if (!(await this.hasFile(file))) {
        await this.downloadFile(file);
      }
      return this.directory.getUri(getCacheName(file));
    } catch (error) {
      if (getErrorDetails(error).code !== 'media.url_expired') {
        throw error;
      }
      return this.loadFile(file);
    }
  }

  private async downloadFile(file: RemoteFile): Promise<void> {
    const name = getCacheName(file);
    const partialName = `${name}.part`;
    const url = await this.backend.mediaStore.getUrl(file.key);
    let offset = (await this.directory.getFileSize(partialName)) ?? 0;
    let totalBytes: number;
    do {
      const range = await this.backend.mediaDownloader.downloadRange(url, offset, CHUNK_BYTES);
      if (this.isClosed) {
        throw new Error(`the cache was closed while downloading key ${file.key}`);
      }
      await this.directory.appendChunk(partialName, range.bytes);
      offset += range.bytes.length;
      totalBytes = range.totalBytes;
      this.setValue({ ...this.getValue(), [file.key]: offset });
    } while (offset < totalBytes);

    // The system may delete a cached file at any time, also between two chunks.
    if ((await this.directory.getFileSize(partialName)) !== totalBytes) {
      await this.directory.deleteFile(partialName);
      throw new Error(`the download of key ${file.key} does not have totalBytes ${totalBytes}`);
    }
    await this.commitFile(partialName, name, totalBytes);
  }

  private endLoad(key: string): void {
    this.pendingUris.delete(key);
    const { [key]: receivedBytes, ...otherDownloads } = this.getValue();
    if (receivedBytes !== undefined) {
      this.setValue(otherDownloads);
    }
  }

  private async commitFile(temporaryName: string, name: string, sizeBytes: number): Promise<void> {
    await this.directory.renameFile(temporaryName, name);
    await this.runEviction(async () => {
      this.totalBytes += sizeBytes;
      if (this.totalBytes > this.maxBytes) {
        await this.evictOldestFiles(name);
      }
    });
  }

  private async evictOldestFiles(keptName: string): Promise<void> {
    const files = await this.directory.listFiles();
    this.totalBytes = sumBy(files, (file) => file.sizeBytes);
    if (this.totalBytes <= this.maxBytes) {
      return;
    }
    for (const file of files.sort((left, right) => left.modifiedAt - right.modifiedAt)) {
      if (this.totalBytes > this.maxBytes * EVICTION_TARGET_RATIO && file.name !== keptName) {
        await this.directory.deleteFile(file.name);
        this.totalBytes -= file.sizeBytes;
      }
    }
  }
}
