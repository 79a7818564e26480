import type { CalendarDate, Timestamp } from '@/domain/common/time';
import type { ProviderDocument, TrainingRecord } from '@/domain/common/types';
import type { MediaFile } from '@/domain/media/types';

export interface DocumentType extends ProviderDocument {
  name: string;
  required: boolean;
  validityMonths: number | null;
  archived: boolean;
}

export interface LearnerDocument extends TrainingRecord {
  typeId: string;
  typeName: string;
  fileKey: string;
  file: MediaFile;
  status: 'uploaded' | 'verified' | 'rejected';
  /** A verified copy is superseded by the next verified one; any other by the next upload. */
  superseded: boolean;
  uploadedAt: Timestamp;
  expiresOn: CalendarDate | null;
  reviewerId: string | null;
  reviewerName: string | null;
  reviewedAt: Timestamp | null;
  /** Why the document was rejected. */
  note: string | null;
}

/** One document type, as the progress summary holds it. */
export interface DocumentSummary {
  latestDocumentId: string;
  latestStatus: LearnerDocument['status'];
  /** The newest verified upload. It still counts while a renewal awaits review. */
  verifiedCopy: { documentId: string; expiresOn: CalendarDate | null } | null;
}
