import type { DocumentReader } from '@/domain/database/reader';
import { previewLearners, previewModules } from '@/domain/import/previews';
import type { ImportService } from '@/services/import/ImportService';
import { sampleLearnerSheets, sampleModuleSheets } from './sampleData/import';
import { SAMPLE_PROVIDER_ID } from './sampleData/provider';

/** Only the server can read a file, so demo mode previews its sample lists. */
export function createDemoImportService(database: DocumentReader): ImportService {
  const context = { database, providerId: SAMPLE_PROVIDER_ID };
  return {
    previewLearners: (_, intake) => previewLearners(sampleLearnerSheets, intake, context),
    previewModules: (_, programmeId) => previewModules(sampleModuleSheets, programmeId, context),
  };
}
