import type { DocumentReader } from '@/domain/database/reader';
import type { MediaFile } from '@/domain/media/types';
import type { User } from '@/domain/people/types';
import type { ShareableFile, SharingService } from '@/services/sharing/SharingService';

export interface ExportProgress {
  completedCount: number;
  totalCount: number;
}

export interface ExportContext {
  user: User;
  /** Reads from the server as user, so the security rules decide what an export can hold. */
  reader: DocumentReader;
  sharing: SharingService;
  now: Date;
  isDemo: boolean;
  /** Resolves to a data URI, or to null when file has no picture. */
  readThumbnail(file: MediaFile): Promise<string | null>;
  /** Throws once the user has cancelled, which ends the task. */
  reportProgress(progress: ExportProgress): void;
}

export type ExportTask = (context: ExportContext) => Promise<ShareableFile>;
