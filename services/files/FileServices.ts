export interface StoredFile {
  name: string;
  sizeBytes: number;
  /** Epoch milliseconds. */
  modifiedAt: number;
}

/** One of the app's own directories. The first write creates it. */
export interface FileDirectory {
  getSubdirectory(path: string): FileDirectory;
  /** The URI can change when the app restarts, so it must not be persisted. */
  getUri(name: string): string;
  /** Resolves to null when the file does not exist. */
  getFileSize(name: string): Promise<number | null>;
  listFiles(): Promise<StoredFile[]>;
  /** Resolves to fewer than length bytes only at the end of the file. */
  readChunk(name: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  appendChunk(name: string, bytes: Uint8Array): Promise<void>;
  /** Replaces an existing file, and resolves to the size of the copy. */
  copyFile(sourceUri: string, name: string): Promise<number>;
  renameFile(name: string, newName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  /** Deletes the files of subdirectories too. */
  deleteAllFiles(): Promise<void>;
}

export type MediaPermission = 'camera' | 'microphone' | 'library';

/** A picker needed a permission other than the one that was requested for it. */
export class MediaPermissionError extends Error {
  constructor(readonly permission: MediaPermission) {
    super(`permission ${permission} was denied`);
  }
}

/** A file in a temporary location, which the system may delete. */
export interface PickedFile {
  uri: string;
  name: string;
  contentType: string;
  /** Null when the source does not report it. */
  sizeBytes: number | null;
  durationMs: number | null;
}

/** Each picker resolves to no files when the user cancels. */
export interface FilePicker {
  /** Resolves to whether permission is granted. */
  requestPermission(permission: MediaPermission): Promise<boolean>;
  takePhoto(): Promise<PickedFile[]>;
  pickFromLibrary(options: { allowsVideo: boolean; maxCount: number }): Promise<PickedFile[]>;
  pickDocuments(options: { contentTypes: string[]; maxCount: number }): Promise<PickedFile[]>;
  /**
   * Resolves to the result of a pick during which Android ended the app. cameraOpenedAt is in
   * milliseconds since the epoch, and null when the pick did not use the camera.
   */
  recoverPendingFiles(cameraOpenedAt: number | null): Promise<PickedFile[]>;
}

/** Both methods resolve to the temporary URI of a JPEG without EXIF data, within maxSide pixels. */
export interface ImageEncoder {
  encodePhoto(uri: string, maxSide: number): Promise<string>;
  encodeVideoFrame(uri: string, maxSide: number): Promise<string>;
}

export interface FileViewer {
  /** Shows the file in the system's viewer, or in another app. */
  openFile(uri: string, file: { name: string; contentType: string }): Promise<void>;
}

export interface FileDirectories {
  /** The system never deletes its files. */
  documentDirectory: FileDirectory;
  /** The system deletes its files when storage is low. */
  cacheDirectory: FileDirectory;
}

export interface FileServices extends FileDirectories {
  filePicker: FilePicker;
  fileViewer: FileViewer;
  imageEncoder: ImageEncoder;
}
