import { AppError } from '@/domain/common/errors';
import type { KeyValueStorage } from './KeyValueStorage';

/** Raise it, and migrate in readValue, when the shape of any persisted value changes. */
export const SCHEMA_VERSION = 1;

interface StoredValue<Value> {
  schemaVersion: number;
  value: Value;
}

/** Versioned JSON values under one key prefix. */
export class StorageNamespace<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /** Returns undefined for a missing value, and for one that a later release wrote, which stays stored. */
  async readValue(key: string): Promise<Value | undefined> {
    const json = await this.storage.getItem(this.keyPrefix + key);
    const stored: StoredValue<Value> | null = json === null ? null : JSON.parse(json);
    return stored?.schemaVersion === SCHEMA_VERSION ? stored.value : undefined;
  }

  async readAllValues(): Promise<Value[]> {
    const values = await Promise.all((await this.listKeys()).map((key) => this.readValue(key)));
    return values.filter((value) => value !== undefined);
  }

  async writeValue(key: string, value: Value): Promise<void> {
    const stored: StoredValue<Value> = { schemaVersion: SCHEMA_VERSION, value };
    try {
      await this.storage.setItem(this.keyPrefix + key, JSON.stringify(stored));
    } catch (error) {
      throw new AppError(
        'common.storage_full',
        `cannot write key ${this.keyPrefix}${key}: ${error}`,
      );
    }
  }

  removeValue(key: string): Promise<void> {
    return this.storage.removeItem(this.keyPrefix + key);
  }

  async removeAllValues(): Promise<void> {
    await Promise.all((await this.listKeys()).map((key) => this.removeValue(key)));
  }

  private async listKeys(): Promise<string[]> {
    const storageKeys = await this.storage.getAllKeys();
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(this.keyPrefix))
      .map((storageKey) => storageKey.slice(this.keyPrefix.length));
  }
}
