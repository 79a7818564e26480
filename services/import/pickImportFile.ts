import { fromByteArray } from 'base64-js';
import { assertImportFileSize } from '@/domain/import/limits';
import type { ImportFile } from '@/domain/import/schemas';
import type { FileServices } from '@/services/files/FileServices';

// Android's file providers and mail apps each label a CSV file in their own way.
const CONTENT_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/csv',
  'application/octet-stream',
  'text/*',
];
const COPY_NAME = 'import-list';

/** Resolves to null when the user cancels. */
export async function pickImportFile({
  filePicker,
  cacheDirectory,
}: FileServices): Promise<ImportFile | null> {
  const [file] = await filePicker.pickDocuments({ contentTypes: CONTENT_TYPES, maxCount: 1 });
  if (!file) {
    return null;
  }
  try {
    const sizeBytes = await cacheDirectory.copyFile(file.uri, COPY_NAME);
    assertImportFileSize(sizeBytes);
    const bytes = await cacheDirectory.readChunk(COPY_NAME, 0, sizeBytes);
    return { name: file.name, base64Content: fromByteArray(bytes) };
  } finally {
    await cacheDirectory.deleteFile(COPY_NAME);
  }
}
