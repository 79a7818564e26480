import type { Timestamp } from '@/domain/common/time';
import type { TrainingRecord } from '@/domain/common/types';
import type { Outcome } from '@/domain/results/types';

export interface Statement extends TrainingRecord {
  programmeId: string;
  issuedAt: Timestamp;
  results: { moduleId: string; outcome: Outcome }[];
  verifyCode: string;
  revokedAt: Timestamp | null;
}
