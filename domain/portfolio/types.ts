import type { Timestamp } from '@/domain/common/time';
import type { TrainingRecord } from '@/domain/common/types';
import type { MediaFile } from '@/domain/media/types';
import type { Outcome } from '@/domain/results/types';

/** Drafts and uploading evidence exist only on the learner's phone. */
export type EvidenceStatus = 'submitted' | Outcome;

/** One version of an evidence item. */
export interface Evidence extends TrainingRecord {
  /** Shared by all versions of the item. */
  itemId: string;
  version: number;
  isLatestVersion: boolean;
  moduleId: string;
  moduleCode: string;
  moduleTitle: string;
  task: string;
  title: string;
  description: string;
  mediaKeys: string[];
  media: MediaFile[];
  ownWorkDeclared: boolean;
  status: EvidenceStatus;
  submittedAt: Timestamp;
  assessorId: string | null;
  assessorName: string | null;
  assessorRegistrationNumber: string | null;
  comment: string | null;
  assessedAt: Timestamp | null;
}

/** The latest version of an item, as the progress summary holds it. */
export type EvidenceSummary = Pick<Evidence, 'moduleId' | 'task' | 'status'>;
