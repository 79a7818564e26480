import { concatBytes } from '@noble/hashes/utils.js';
import type { FileDirectory, StoredFile } from '@/services/files/FileServices';

export interface MemoryFile {
  bytes: Uint8Array;
  modifiedAt: number;
}

const URI_PREFIX = 'file://';

/** Files by absolute path, shared by the directories and pickers of one fake phone. */
export class MemoryFileSystem {
  readonly files = new Map<string, MemoryFile>();
  private writeCount = 0;

  writeFile(path: string, bytes: Uint8Array): void {
    this.files.set(path, { bytes, modifiedAt: ++this.writeCount });
  }

  readFile(path: string): Uint8Array {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`path ${path} does not exist`);
    }
    return file.bytes;
  }

  getUri(path: string): string {
    return URI_PREFIX + path;
  }

  async readUri(uri: string): Promise<Uint8Array> {
    return this.readFile(uri.slice(URI_PREFIX.length));
  }
}

export class MemoryFileDirectory implements FileDirectory {
  /** prefix starts and ends with a slash. */
  constructor(
    private readonly fileSystem: MemoryFileSystem,
    private readonly prefix: string,
  ) {}

  getSubdirectory(path: string): FileDirectory {
    return new MemoryFileDirectory(this.fileSystem, `${this.prefix}${path}/`);
  }

  getUri(name: string): string {
    return this.fileSystem.getUri(this.prefix + name);
  }

  async getFileSize(name: string): Promise<number | null> {
    return this.fileSystem.files.get(this.prefix + name)?.bytes.length ?? null;
  }

  async listFiles(): Promise<StoredFile[]> {
    return this.listDescendants().filter(({ name }) => !name.includes('/'));
  }

  async readChunk(name: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    return this.fileSystem.readFile(this.prefix + name).slice(offset, offset + length);
  }

  async appendChunk(name: string, bytes: Uint8Array): Promise<void> {
    const storedBytes = this.fileSystem.files.get(this.prefix + name)?.bytes ?? new Uint8Array();
    this.fileSystem.writeFile(this.prefix + name, concatBytes(storedBytes, bytes));
  }

  async copyFile(sourceUri: string, name: string): Promise<number> {
    const bytes = await this.fileSystem.readUri(sourceUri);
    this.fileSystem.writeFile(this.prefix + name, bytes);
    return bytes.length;
  }

  async renameFile(name: string, newName: string): Promise<void> {
    this.fileSystem.writeFile(this.prefix + newName, this.fileSystem.readFile(this.prefix + name));
    await this.deleteFile(name);
  }

  async deleteFile(name: string): Promise<void> {
    this.fileSystem.files.delete(this.prefix + name);
  }

  async deleteAllFiles(): Promise<void> {
    await Promise.all(this.listDescendants().map(({ name }) => this.deleteFile(name)));
  }

  private listDescendants(): StoredFile[] {
    return [...this.fileSystem.files]
      .filter(([path]) => path.startsWith(this.prefix))
      .map(([path, { bytes, modifiedAt }]) => ({
        name: path.slice(this.prefix.length),
        sizeBytes: bytes.length,
        modifiedAt,
      }));
  }
}
