import { createFirebaseAuthService } from '@/services/auth/createFirebaseAuthService';
import { FirestoreDatabase } from '@/services/database/FirestoreDatabase';
import type { AppServices, BackendServices } from '@/services/Services';
import { createFirebaseVerificationService } from '@/services/verification/createFirebaseVerificationService';
import { callFunction } from './callFunction';
import type { FirebaseConnection } from './connectFirebase';

const AUDIT_SEGMENT_TIMEOUT_MS = 60_000;

export function createFirebaseServices(
  connection: FirebaseConnection,
): BackendServices & Pick<AppServices, 'auth'> {
  return {
    audit: {
      verifyChainSegment: (request) =>
        callFunction(connection, 'verifyAuditChain', request, AUDIT_SEGMENT_TIMEOUT_MS),
    },
    auth: createFirebaseAuthService(connection),
    commands: { execute: (request) => callFunction(connection, 'executeCommand', request) },
    database: new FirestoreDatabase(connection),
    verification: createFirebaseVerificationService(connection),
  };
}
