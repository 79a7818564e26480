import type { Timestamp } from '@/domain/common/time';
import type { ProviderDocument } from '@/domain/common/types';
import type { MediaFile } from '@/domain/media/types';

export const MODULE_KINDS = ['knowledge', 'practical', 'workplace'] as const;
export type ModuleKind = (typeof MODULE_KINDS)[number];
export const PUBLICATION_STATUSES = ['draft', 'published'] as const;
export type PublicationStatus = (typeof PUBLICATION_STATUSES)[number];

interface ProgrammeContent extends ProviderDocument {
  programmeId: string;
  title: string;
  order: number;
  status: PublicationStatus;
  authorId: string;
}

export interface Module extends ProgrammeContent {
  moduleCode: string;
  kind: ModuleKind;
  credits: number;
  tasks: string[];
  /** In lesson order, so that a module list needs no lesson reads. */
  publishedLessons: LessonReference[];
  /** An archived module always has the status `draft`. */
  archived: boolean;
}

export interface Lesson extends ProgrammeContent {
  moduleId: string;
  /** Copied from the module, so that the rules can refuse the lessons of a draft module. */
  moduleStatus: PublicationStatus;
  /** Markdown. */
  body: string;
  attachmentKeys: string[];
  attachments: MediaFile[];
}

export type LessonReference = Pick<Lesson, 'id' | 'title'>;

/** The document id is `${enrolmentId}_${lessonId}`. Written by its owner. */
export interface LessonProgress extends ProviderDocument {
  enrolmentId: string;
  learnerId: string;
  lessonId: string;
  completedAt: Timestamp;
}
