import { findFileTypeByName } from '@/domain/media/fileTypes';
import type { FilePicker, MediaPermission, PickedFile } from '@/services/files/FileServices';
import { createFileBytes } from './createFileBytes';
import type { MemoryFileSystem } from './MemoryFileDirectory';

export interface FakeFile {
  name: string;
  contentType?: string;
  sizeBytes?: number;
  durationMs?: number;
  bytes?: Uint8Array;
}

export class FakeFilePicker implements FilePicker {
  /** The result of the next pick, in place of the default. An empty list cancels the pick. */
  nextFiles: FakeFile[] | null = null;
  /** The result of a pick that a restart interrupted. */
  pendingFiles: FakeFile[] = [];
  deniedPermission: MediaPermission | null = null;
  protected pickedCount = 0;

  constructor(private readonly fileSystem: MemoryFileSystem) {}

  async requestPermission(permission: MediaPermission): Promise<boolean> {
    return permission !== this.deniedPermission;
  }

  async takePhoto(): Promise<PickedFile[]> {
    return this.pickFiles(this.getDefaultPhoto());
  }

  async pickFromLibrary(): Promise<PickedFile[]> {
    return this.pickFiles(this.getDefaultPhoto());
  }

  async pickDocuments(): Promise<PickedFile[]> {
    return this.pickFiles(this.getDefaultDocument());
  }

  async recoverPendingFiles(): Promise<PickedFile[]> {
    return this.pendingFiles.splice(0).map((file) => this.createPickedFile(file));
  }

  createPickedFile({ name, contentType, sizeBytes, durationMs, bytes }: FakeFile): PickedFile {
    const path = `/picked/${++this.pickedCount}/${name}`;
    const content = bytes ?? createFileBytes(name, sizeBytes);
    this.fileSystem.writeFile(path, content);
    return {
      uri: this.fileSystem.getUri(path),
      name,
      contentType: contentType ?? findFileTypeByName(name)?.contentType ?? 'text/plain',
      sizeBytes: content.length,
      durationMs: durationMs ?? null,
    };
  }

  protected getDefaultPhoto(): FakeFile {
    return { name: 'photo.jpg' };
  }

  protected getDefaultDocument(): FakeFile {
    return { name: 'document.pdf' };
  }

  private pickFiles(defaultFile: FakeFile): PickedFile[] {
    const files = this.nextFiles ?? [defaultFile];
    this.nextFiles = null;
    return files.map((file) => this.createPickedFile(file));
  }
}
