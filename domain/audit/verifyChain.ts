import type { VerificationRequest } from './schemas';
import type { Checkpoint, VerificationResponse, VerificationResult } from './types';

export interface VerificationProgress {
  verifiedCount: number;
  totalCount: number;
}

/** Requests one segment after another until the chain ends or breaks. */
export async function verifyChain(
  verifySegment: (request: VerificationRequest) => Promise<VerificationResponse>,
  checkpoint: Checkpoint | null,
  onProgress?: (progress: VerificationProgress) => void,
): Promise<VerificationResult> {
  let response = await verifySegment({ cursor: null, checkpoint });
  while (response.status === 'incomplete') {
    const { cursor, totalCount } = response;
    onProgress?.({ verifiedCount: cursor.sequenceNumber, totalCount });
    response = await verifySegment({ cursor, checkpoint });
  }
  return response;
}
