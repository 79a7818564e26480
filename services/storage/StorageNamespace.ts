import { AppError } from '@/domain/common/errors';
import type { KeyValueStorage } from './KeyValueStorage';

/** Raise it, and migrate in parseValue, when the shape of any persisted value changes. */
export const SCHEMA_VERSION = 1;

interface StoredValue<Value> {
  schemaVersion: number;
  value: Value;
}

function parseValue<Value>(json: string): Value {
  const { schemaVersion, value }: StoredValue<Value> = JSON.parse(json);
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new Error(`schemaVersion is ${schemaVersion}, expected ${SCHEMA_VERSION}`);
  }
  return value;
}

/** Versioned JSON values under one key prefix. */
export class StorageNamespace<Value> {
  /** True once a read has skipped a stored value. */
  hasSkippedValues = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /**
   * Returns undefined for a missing value. A value that is unreadable, or that a later release
   * wrote, is skipped in the same way and stays stored.
   */
  async readValue(key: string): Promise<Value | undefined> {
    try {
      const json = await this.storage.getItem(this.keyPrefix + key);
      return json === null ? undefined : parseValue(json);
    } catch (error) {
      console.warn(`Skipped key ${this.keyPrefix}${key}`, error);
      this.hasSkippedValues = true;
      return undefined;
    }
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

  async listKeys(): Promise<string[]> {
    const storageKeys = await this.storage.getAllKeys();
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(this.keyPrefix))
      .map((storageKey) => storageKey.slice(this.keyPrefix.length));
  }
}
