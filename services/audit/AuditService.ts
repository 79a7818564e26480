import type { VerificationRequest } from '@/domain/audit/schemas';
import type { VerificationResponse } from '@/domain/audit/types';

export interface AuditService {
  /** Verifies the next segment of the signed-in admin's audit chain on the server. */
  verifyChainSegment(request: VerificationRequest): Promise<VerificationResponse>;
}
