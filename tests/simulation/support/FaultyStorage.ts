import { MemoryStorage } from '@/demo/MemoryStorage';
import { sumBy } from '@/domain/common/arrays';
import { sleep } from './sleep';

const WRITE_LATENCY_MS = 5;

/** Device storage whose writes take time, and that can be full. */
export class FaultyStorage extends MemoryStorage {
  private capacity = Infinity;
  private readonly lengthByKey = new Map<string, number>();

  /** From now on, a write fits only into the space that a removal has freed. */
  fillSpace() {
    this.capacity = this.getUsedLength();
  }

  freeSpace() {
    this.capacity = Infinity;
  }

  async setItem(key: string, value: string) {
    const addedLength = value.length - (this.lengthByKey.get(key) ?? 0);
    if (this.getUsedLength() + addedLength > this.capacity) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.lengthByKey.set(key, value.length);
    await super.setItem(key, value);
    await sleep(WRITE_LATENCY_MS);
  }

  async removeItem(key: string) {
    this.lengthByKey.delete(key);
    await super.removeItem(key);
    await sleep(WRITE_LATENCY_MS);
  }

  private getUsedLength() {
    return sumBy([...this.lengthByKey.values()], (length) => length);
  }
}
