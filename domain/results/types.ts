import type { Timestamp } from '@/domain/common/time';
import type { TrainingRecord } from '@/domain/common/types';
import type { ModuleKind } from '@/domain/learning/types';

export const OUTCOMES = ['competent', 'not_yet_competent'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/**
 * One attempt at a module. The latest attempt decides the credits.
 * The document id is `${enrolmentId}_${moduleId}_${attemptNumber}`.
 */
export interface ModuleResult extends TrainingRecord {
  moduleId: string;
  moduleCode: string;
  moduleTitle: string;
  moduleKind: ModuleKind;
  /** The module's credits at recordedAt, so that a later edit of the module changes no total. */
  credits: number;
  /** Starts at 1. */
  attemptNumber: number;
  outcome: Outcome;
  assessorId: string;
  assessorName: string;
  comment: string;
  recordedAt: Timestamp;
}

/** The latest attempt at a module, as the progress summary holds it. */
export type ResultSummary = Pick<
  ModuleResult,
  'attemptNumber' | 'credits' | 'moduleKind' | 'outcome' | 'recordedAt'
>;
