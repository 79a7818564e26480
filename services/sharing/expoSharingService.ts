import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PDF_PAGE, type SharingService } from './SharingService';

const UTI_BY_MIME_TYPE = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

let createdFileCount = 0;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Uses a directory per file, because a cancelled export may still write to the same fileName. */
function createEmptyFile(fileName: string): File {
  createdFileCount += 1;
  const file = new File(getExportDirectory(), String(createdFileCount), fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const expoSharingService: SharingService = {
  async createPdfFile(fileName, html) {
    const { width, height, margin } = PDF_PAGE;
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without textZoom, Android scales the document's text by the phone's font size.
    const printed = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const file = createEmptyFile(fileName);
    await new File(printed.uri).move(file, { overwrite: true });
    return { uri: file.uri, fileName, mimeType: 'application/pdf' };
  },

  async createCsvFile(fileName, chunks) {
    const file = createEmptyFile(fileName);
    for await (const chunk of chunks) {
      await file.write(chunk, { append: true });
    }
    return { uri: file.uri, fileName, mimeType: 'text/csv' };
  },

  // The file outlives this call, because the receiving app may read it later.
  async openShareSheet({ uri, fileName, mimeType }) {
    await shareAsync(uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType], dialogTitle: fileName });
  },

  async deleteFiles() {
    const directory = getExportDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
