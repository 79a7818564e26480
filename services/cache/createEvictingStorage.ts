import { createSerialRunner } from '@/domain/common/createSerialRunner';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import type { BoundedCache } from './BoundedCache';

/** Returns storage for unsent work: a write that fails evicts from cache until the value fits. */
export function createEvictingStorage(
  storage: KeyValueStorage,
  cache: BoundedCache<unknown>,
): KeyValueStorage {
  // A repeated write must not overtake a later change of the same key.
  const runSerially = createSerialRunner();

  async function writeItem(key: string, value: string): Promise<void> {
    try {
      await storage.setItem(key, value);
    } catch (error) {
      if (!(await cache.evictOldestValue())) {
        throw error;
      }
      await writeItem(key, value);
    }
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => runSerially(() => writeItem(key, value)),
    removeItem: (key) => runSerially(() => storage.removeItem(key)),
  };
}
