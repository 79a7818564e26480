import type { ProviderDocument } from '@/domain/common/types';

export interface Programme extends ProviderDocument {
  title: string;
  qualificationCode: string;
  nqfLevel: number;
  creditsRequired: number;
  wilHoursRequired: number;
  /** Published lessons of published modules: the denominator of completion. */
  publishedLessonIds: string[];
  archived: boolean;
}

export interface Cohort extends ProviderDocument {
  programmeId: string;
  programmeTitle: string;
  name: string;
}
