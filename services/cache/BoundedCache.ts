import { sumBy } from '@/domain/common/arrays';
import { createSerialRunner } from '@/domain/common/createSerialRunner';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { StorageNamespace } from '@/services/storage/StorageNamespace';

// AsyncStorage on Android holds 6 MB in all and about 2 MB per key. The rest is for the sync queue.
export const MAX_CACHE_LENGTH = 3_000_000;
export const MAX_ENTRY_LENGTH = 600_000;
const INDEX_KEY = 'index';

interface IndexEntry {
  key: string;
  length: number;
}

/** Persisted values that can be fetched again. Evicts the least recently used to stay in bounds. */
export class BoundedCache<Value> {
  private readonly indexStorage: StorageNamespace<IndexEntry[]>;
  private readonly valueStorage: StorageNamespace<Value>;
  private readonly runSerially = createSerialRunner();
  /** Least recently used first. */
  private index: IndexEntry[] = [];

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.indexStorage = new StorageNamespace(storage, keyPrefix);
    this.valueStorage = new StorageNamespace(storage, `${keyPrefix}values/`);
  }

  async load(): Promise<void> {
    this.index = (await this.indexStorage.readValue(INDEX_KEY)) ?? [];
  }

  readValue(key: string): Promise<Value | undefined> {
    this.index = [
      ...this.listOtherEntries(key),
      ...this.index.filter((entry) => entry.key === key),
    ];
    return this.valueStorage.readValue(key);
  }

  /** Skips a value over MAX_ENTRY_LENGTH. */
  writeValue(key: string, value: Value): Promise<void> {
    return this.runSerially(async () => {
      // The key is stored twice: with its value and in the index.
      const length = 2 * key.length + JSON.stringify(value).length;
      if (length > MAX_ENTRY_LENGTH) {
        return;
      }
      this.index = [...this.listOtherEntries(key), { key, length }];
      while (sumBy(this.index, (entry) => entry.length) > MAX_CACHE_LENGTH) {
        await this.removeOldestEntry();
      }
      await this.indexStorage.writeValue(INDEX_KEY, this.index);
      await this.valueStorage.writeValue(key, value);
    });
  }

  /** Most recently used first. */
  listKeys(): string[] {
    return this.index.map((entry) => entry.key).reverse();
  }

  /** Resolves to false when the cache is empty. */
  evictOldestValue(): Promise<boolean> {
    return this.runSerially(() => this.removeOldestEntry());
  }

  clear(): Promise<void> {
    return this.runSerially(() => {
      this.index = [];
      return this.indexStorage.removeAllValues();
    });
  }

  private listOtherEntries(key: string): IndexEntry[] {
    return this.index.filter((entry) => entry.key !== key);
  }

  private async removeOldestEntry(): Promise<boolean> {
    const [entry] = this.index;
    if (!entry) {
      return false;
    }
    await this.valueStorage.removeValue(entry.key);
    this.index = this.listOtherEntries(entry.key);
    return true;
  }
}
