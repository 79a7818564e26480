/** A4 in points. Android takes the margin from the HTML's `@page` rule, and iOS from an option. */
export const PDF_PAGE = { width: 595, height: 842, margin: 40 };

export interface ShareableFile {
  uri: string;
  fileName: string;
  mimeType: 'application/pdf' | 'text/csv';
}

/** Writes an export to a temporary file and hands it to another app. */
export interface SharingService {
  createPdfFile(fileName: string, html: string): Promise<ShareableFile>;
  /** Holds one chunk in memory at a time. Rejects with any error that chunks throws. */
  createCsvFile(fileName: string, chunks: AsyncIterable<Uint8Array>): Promise<ShareableFile>;
  openShareSheet(file: ShareableFile): Promise<void>;
  /** Deletes every file that this service created. */
  deleteFiles(): Promise<void>;
}
