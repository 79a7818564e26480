import type { ShareableFile, SharingService } from '@/services/sharing/SharingService';

export class FakeSharingService implements SharingService {
  /** The files that reached the share sheet. A PDF's content is its HTML. */
  readonly sharedFiles: (ShareableFile & { content: Buffer })[] = [];
  private readonly contentByUri = new Map<string, Buffer>();

  async createPdfFile(fileName: string, html: string) {
    return this.createFile(fileName, 'application/pdf', Buffer.from(html));
  }

  async createCsvFile(fileName: string, chunks: AsyncIterable<Uint8Array>) {
    const buffers: Buffer[] = [];
    for await (const chunk of chunks) {
      buffers.push(Buffer.from(chunk));
    }
    return this.createFile(fileName, 'text/csv', Buffer.concat(buffers));
  }

  async openShareSheet(file: ShareableFile) {
    this.sharedFiles.push({ ...file, content: this.readFile(file) });
  }

  async deleteFiles() {
    this.contentByUri.clear();
  }

  readFile({ uri }: ShareableFile) {
    const content = this.contentByUri.get(uri);
    if (!content) {
      throw new Error(`file ${uri} does not exist`);
    }
    return content;
  }

  private createFile(fileName: string, mimeType: ShareableFile['mimeType'], content: Buffer) {
    const uri = `memory://${fileName}`;
    this.contentByUri.set(uri, content);
    return { uri, fileName, mimeType };
  }
}
