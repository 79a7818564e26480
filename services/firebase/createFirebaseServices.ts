import { createFirebaseAuthService } from '@/services/auth/createFirebaseAuthService';
import { FirestoreDatabase } from '@/services/database/FirestoreDatabase';
import { createFirebaseImportService } from '@/services/import/createFirebaseImportService';
import { createHttpMediaServices } from '@/services/media/createHttpMediaServices';
import type { AppServices, BackendServices } from '@/services/Services';
import { createFirebaseVerificationService } from '@/services/verification/createFirebaseVerificationService';
import { callFunction } from './callFunction';
import type { FirebaseConnection } from './connectFirebase';
import { requireIdToken } from './requireIdToken';

const AUDIT_SEGMENT_TIMEOUT_MS = 60_000;

export function createFirebaseServices(
  connection: FirebaseConnection,
): BackendServices & Pick<AppServices, 'auth'> {
  return {
    ...createHttpMediaServices({
      functionsBaseUrl: connection.functionsBaseUrl,
      getIdToken: async () => (await requireIdToken(connection.auth)).token,
    }),
    audit: {
      verifyChainSegment: (request) =>
        callFunction(connection, 'verifyAuditChain', request, AUDIT_SEGMENT_TIMEOUT_MS),
    },
    auth: createFirebaseAuthService(connection),
    commands: { execute: (request) => callFunction(connection, 'executeCommand', request) },
    database: new FirestoreDatabase(connection),
    imports: createFirebaseImportService(connection),
    verification: createFirebaseVerificationService(connection),
  };
}
