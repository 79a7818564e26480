import type { DocumentReader } from '@/domain/database/reader';
import type { User } from '@/domain/people/types';
import type { MediaCache } from '@/services/media/MediaCache';
import type { ShareableFile, SharingService } from '@/services/sharing/SharingService';

export interface ExportProgress {
  completedCount: number;
  totalCount: number;
}

export interface ExportContext {
  user: User;
  /** Reads from the server as user, so the security rules decide what an export can hold. */
  reader: DocumentReader;
  mediaCache: Pick<MediaCache, 'readFile'>;
  sharing: SharingService;
  now: Date;
  isDemo: boolean;
  /** Throws once the user has cancelled, which ends the task. */
  reportProgress(progress: ExportProgress): void;
}

export type ExportTask = (context: ExportContext) => Promise<ShareableFile>;
