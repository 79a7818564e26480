import { Directory, File, FileMode } from 'expo-file-system';
import { AppError } from '@/domain/common/errors';
import type { FileDirectory, StoredFile } from './FileServices';

export class ExpoFileDirectory implements FileDirectory {
  constructor(private readonly getDirectory: () => Directory) {}

  getSubdirectory(path: string): FileDirectory {
    return new ExpoFileDirectory(() => new Directory(this.getDirectory(), path));
  }

  getUri(name: string): string {
    return this.getFile(name).uri;
  }

  async getFileSize(name: string): Promise<number | null> {
    const file = this.getFile(name);
    return file.exists ? file.size : null;
  }

  async listFiles(): Promise<StoredFile[]> {
    const directory = this.getDirectory();
    return (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .map(({ name, size, lastModified }) => ({
        name,
        sizeBytes: size,
        modifiedAt: lastModified ?? 0,
      }));
  }

  async readChunk(name: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    // File.slice would read the whole file into memory.
    const handle = this.getFile(name).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  }

  appendChunk(name: string, bytes: Uint8Array): Promise<void> {
    return this.writeFile(name, (file) => file.write(bytes, { append: true }));
  }

  async copyFile(sourceUri: string, name: string): Promise<number> {
    await this.writeFile(name, (file) => new File(sourceUri).copy(file, { overwrite: true }));
    return this.getFile(name).size;
  }

  renameFile(name: string, newName: string): Promise<void> {
    return this.getFile(name).move(this.getFile(newName), { overwrite: true });
  }

  async deleteFile(name: string): Promise<void> {
    deleteIfExists(this.getFile(name));
  }

  async deleteAllFiles(): Promise<void> {
    deleteIfExists(this.getDirectory());
  }

  private getFile(name: string): File {
    return new File(this.getDirectory(), name);
  }

  private async writeFile(name: string, write: (file: File) => Promise<void>): Promise<void> {
    try {
      this.getDirectory().create({ intermediates: true, idempotent: true });
      await write(this.getFile(name));
    } catch (error) {
      throw new AppError('common.storage_full', `cannot write file ${name}: ${error}`);
    }
  }
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
