import type { MediaFile } from '@/domain/media/types';

/** Resumable file storage. The id of an upload becomes the key of its file. */
export interface MediaStore {
  /** Resolves to the upload's id. */
  createUpload(name: string, size: number): Promise<string>;
  /**
   * Resolves to the confirmed offset. bytes is CHUNK_BYTES long, or the rest of the file. A repeated
   * chunk changes nothing, and neither does an empty one, which asks where to resume.
   */
  putChunk(id: string, offset: number, bytes: Uint8Array<ArrayBuffer>): Promise<number>;
  /** Checks the size and type of the file. Safe to repeat. */
  complete(id: string): Promise<MediaFile>;
  /** Checks the user's access and resolves to a short-lived URL that supports ranges. */
  getUrl(key: string): Promise<string>;
}

export interface DownloadedRange {
  bytes: Uint8Array;
  /** The size of the whole file. */
  totalBytes: number;
}

interface MediaDownloader {
  /** Resolves to at most length bytes of the file at a URL from getUrl. */
  downloadRange(url: string, offset: number, length: number): Promise<DownloadedRange>;
}

export interface MediaBackendServices {
  mediaStore: MediaStore;
  mediaDownloader: MediaDownloader;
}
