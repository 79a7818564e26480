import type { Timestamp } from '@/domain/common/time';
import type { TrainingRecord } from '@/domain/common/types';

export const OUTCOMES = ['competent', 'not_yet_competent'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** One attempt at a module. The latest attempt decides the credits. */
export interface ModuleResult extends TrainingRecord {
  moduleId: string;
  outcome: Outcome;
  assessorId: string;
  assessorName: string;
  comment: string;
  recordedAt: Timestamp;
}

/** The latest attempt at a module, as the progress summary holds it. */
export type ResultSummary = Pick<ModuleResult, 'outcome' | 'recordedAt'>;
