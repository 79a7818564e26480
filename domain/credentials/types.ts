import type { Timestamp } from '@/domain/common/time';
import type { TrainingRecord } from '@/domain/common/types';
import type { ModuleResult } from '@/domain/results/types';

export type StatementResult = Pick<
  ModuleResult,
  'moduleId' | 'moduleCode' | 'moduleTitle' | 'credits' | 'outcome' | 'recordedAt'
>;

/** What a statement attests. It is copied from the records at issue and never changes. */
export interface StatementContent {
  learnerName: string;
  providerName: string;
  accreditationNo: string;
  programmeTitle: string;
  qualificationCode: string;
  nqfLevel: number;
  creditsRequired: number;
  creditsEarned: number;
  /** The latest result of each assessed module, in module order. */
  results: StatementResult[];
}

/** All that the holder of a verifyCode may know. */
export interface PublicStatement extends StatementContent {
  issuedAt: Timestamp;
  issuerName: string;
  issuerRegistrationNumber: string | null;
}

export interface Statement extends TrainingRecord, PublicStatement {
  programmeId: string;
  issuerId: string;
  verifyCode: string;
  revokedAt: Timestamp | null;
  /** The assessor's reason. Null for a valid statement, and for one that a reissue revoked. */
  revocationReason: string | null;
  /** The statement whose issue revoked this one. */
  replacementId: string | null;
  searchPrefixes: string[];
}

export type StatementVerification =
  | { status: 'valid'; statement: PublicStatement }
  | { status: 'revoked'; providerName: string; revokedAt: Timestamp }
  | { status: 'not_found' };
