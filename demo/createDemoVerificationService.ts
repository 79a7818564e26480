import { readVerification } from '@/domain/credentials/readVerification';
import type { DocumentReader } from '@/domain/database/reader';
import type { VerificationService } from '@/services/verification/VerificationService';

/** Not a URL: another phone's camera shows this text and opens no page. */
export const DEMO_QR_CODE_PREFIX = 'Khono demo. This sample is not a real statement of results. ';

export function createDemoVerificationService(reader: DocumentReader): VerificationService {
  return {
    qrCodePrefix: DEMO_QR_CODE_PREFIX,
    getVerification: (verifyCode) => readVerification(reader, verifyCode),
  };
}
