import type { ImportedLearner, ImportedModule, ImportFile, Intake } from '@/domain/import/schemas';
import type { ImportPreview } from '@/domain/import/types';

/** Reads a file on the server and reports what importing it would do. It writes nothing. */
export interface ImportService {
  previewLearners(file: ImportFile, intake: Intake): Promise<ImportPreview<ImportedLearner>>;
  previewModules(file: ImportFile, programmeId: string): Promise<ImportPreview<ImportedModule>>;
}
