import { PREVIEW_TIMEOUT_MS } from '@/domain/import/limits';
import { callFunction } from '@/services/firebase/callFunction';
import type { FirebaseConnection } from '@/services/firebase/connectFirebase';
import type { ImportService } from './ImportService';

export function createFirebaseImportService(connection: FirebaseConnection): ImportService {
  return {
    previewLearners: (file, intake) =>
      callFunction(connection, 'previewLearnerImport', { file, intake }, PREVIEW_TIMEOUT_MS),
    previewModules: (file, programmeId) =>
      callFunction(connection, 'previewModuleImport', { file, programmeId }, PREVIEW_TIMEOUT_MS),
  };
}
