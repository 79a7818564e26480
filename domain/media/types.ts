import type { Timestamp } from '@/domain/common/time';
import type { ProviderDocument } from '@/domain/common/types';

/** A completed upload, as stored in the record that it is attached to. */
export interface MediaFile {
  key: string;
  name: string;
  contentType: string;
  sizeBytes: number;
  sha256: string;
  thumbnailKey: string | null;
}

/** The document id is the media key. Closed to clients. */
export interface MediaUpload extends ProviderDocument {
  ownerId: string;
  name: string;
  sizeBytes: number;
  confirmedOffset: number;
  createdAt: Timestamp;
}
