import { callFunction } from '@/services/firebase/callFunction';
import type { FirebaseConnection } from '@/services/firebase/connectFirebase';
import type { VerificationService } from './VerificationService';

export function createFirebaseVerificationService(
  connection: FirebaseConnection,
): VerificationService {
  return {
    qrCodePrefix: `${connection.functionsBaseUrl}/verifyStatement/`,
    getVerification: (verifyCode) => callFunction(connection, 'getVerification', { verifyCode }),
  };
}
