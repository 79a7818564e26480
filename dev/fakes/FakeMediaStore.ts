import { AppError } from '@/domain/common/errors';
import type { MediaFile } from '@/domain/media/types';
import type { MediaStore } from '@/services/media/MediaStore';

/** `failing` drops the connection, which the queue retries; `refusing` denies permission. */
export type FakeMediaMode = 'normal' | 'slow' | 'failing' | 'refusing';

/** Adds faults to the in-memory store of createDemoMediaServices. */
export class FakeMediaStore implements MediaStore {
  /** The duration of each request in slow mode. */
  delayMs = 1_500;

  constructor(
    private readonly store: MediaStore,
    public mode: FakeMediaMode = 'normal',
  ) {}

  async createUpload(name: string, size: number): Promise<string> {
    await this.applyMode();
    return this.store.createUpload(name, size);
  }

  async putChunk(id: string, offset: number, bytes: Uint8Array<ArrayBuffer>): Promise<number> {
    await this.applyMode();
    return this.store.putChunk(id, offset, bytes);
  }

  async complete(id: string): Promise<MediaFile> {
    await this.applyMode();
    return this.store.complete(id);
  }

  async getUrl(key: string): Promise<string> {
    await this.applyMode();
    return this.store.getUrl(key);
  }

  private async applyMode(): Promise<void> {
    if (this.mode === 'failing') {
      throw new AppError('common.network', 'mode is failing');
    }
    if (this.mode === 'refusing') {
      throw new AppError('common.permission_denied', 'mode is refusing');
    }
    if (this.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    }
  }
}
