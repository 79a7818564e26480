import { MemoryStorage } from '@/demo/MemoryStorage';
import { BoundedCache, MAX_ENTRY_LENGTH } from './BoundedCache';

// Five of these fit in the cache, and six do not.
const LARGE_VALUE = 'x'.repeat(550_000);
let storage;

async function openCache() {
  const cache = new BoundedCache(storage, 'cache/user1/');
  await cache.load();
  return cache;
}

async function openFullCache() {
  const cache = await openCache();
  await Promise.all(['a', 'b', 'c', 'd', 'e'].map((key) => cache.writeValue(key, LARGE_VALUE)));
  return cache;
}

async function listStoredKeys() {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.includes('/values/')).map((key) => key.at(-1));
}

beforeEach(() => {
  storage = new MemoryStorage();
});

describe('BoundedCache', () => {
  it('evicts the least recently used value', async () => {
    const cache = await openFullCache();
    await cache.readValue('a');
    await cache.writeValue('f', LARGE_VALUE);
    expect(await listStoredKeys()).toEqual(['a', 'c', 'd', 'e', 'f']);
  });

  it('counts values that were stored before a restart', async () => {
    await openFullCache();
    await (await openCache()).writeValue('f', LARGE_VALUE);
    expect(await listStoredKeys()).toEqual(['b', 'c', 'd', 'e', 'f']);
  });

  it('skips a value over MAX_ENTRY_LENGTH', async () => {
    await (await openCache()).writeValue('a', 'x'.repeat(MAX_ENTRY_LENGTH));
    expect(await listStoredKeys()).toEqual([]);
  });

  it('clears only its own keys', async () => {
    await storage.setItem('queue/user1/1', '{}');
    await (await openFullCache()).clear();
    expect(await storage.getAllKeys()).toEqual(['queue/user1/1']);
  });
});
