import type { Timestamp } from '@/domain/common/time';
import type { ProviderDocument } from '@/domain/common/types';

/** Selects the limits on a record's files and the roles that may read them. */
export type MediaPurpose = 'evidence' | 'document' | 'attachment';

export interface FileDescription {
  name: string;
  contentType: string;
  sizeBytes: number;
}

/** A completed upload, as stored in the record that it is attached to. */
export interface MediaFile extends FileDescription {
  key: string;
  sha256: string;
  thumbnailKey: string | null;
}

/** A file that exists only on the phone. Its paths are relative, because iOS moves app directories. */
export interface LocalFile extends FileDescription {
  path: string;
  thumbnailPath: string | null;
}

export type AnyFile = LocalFile | MediaFile;

export type RemoteFile = Pick<MediaFile, 'key' | 'name'>;

/** Identifies the bytes of a file or of its thumbnail. */
export type FileLocation = Pick<LocalFile, 'path'> | RemoteFile;

type UploadContent = Pick<MediaFile, 'contentType' | 'sha256'>;

/** The document id is the media key. Closed to clients. */
export interface MediaUpload extends ProviderDocument {
  ownerId: string;
  name: string;
  sizeBytes: number;
  confirmedOffset: number;
  /** Null until the upload is complete. */
  content: UploadContent | null;
  /** With recordId, the record that the upload is attached to. Null while it is unattached. */
  purpose: MediaPurpose | null;
  recordId: string | null;
  createdAt: Timestamp;
  /** Null while the upload is attached. */
  expiresAt: Timestamp | null;
}

/** The document id is `${mediaKey}_${chunkIndex}`. Closed to clients. */
export interface MediaChunk extends ProviderDocument {
  bytes: Uint8Array;
}
