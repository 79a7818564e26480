import type { SharingService } from '@/services/sharing/SharingService';

const objectUrls: string[] = [];

function createObjectUrl(parts: BlobPart[], type: string): string {
  const url = URL.createObjectURL(new Blob(parts, { type }));
  objectUrls.push(url);
  return url;
}

/** Downloads a CSV file, and opens a PDF's HTML in a new tab for the browser to print. */
export const browserSharingService: SharingService = {
  async createPdfFile(fileName, html) {
    return { uri: createObjectUrl([html], 'text/html'), fileName, mimeType: 'application/pdf' };
  },

  async createCsvFile(fileName, chunks) {
    const parts: BlobPart[] = [];
    for await (const chunk of chunks) {
      parts.push(chunk.slice());
    }
    return { uri: createObjectUrl(parts, 'text/csv'), fileName, mimeType: 'text/csv' };
  },

  async openShareSheet({ uri, fileName, mimeType }) {
    if (mimeType === 'text/csv') {
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    } else {
      window.open(uri);
    }
  },

  async deleteFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
