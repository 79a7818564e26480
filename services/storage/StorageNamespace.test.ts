import { MemoryStorage } from '@/demo/MemoryStorage';
import { StorageNamespace } from './StorageNamespace';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('StorageNamespace', () => {
  it('reads a value in the format of schemaVersion 1', async () => {
    const storage = new MemoryStorage();
    await storage.setItem('drafts/user1/a', '{"schemaVersion":1,"value":{"task":"Road test"}}');
    expect(await new StorageNamespace(storage, 'drafts/user1/').readAllValues()).toEqual([
      { task: 'Road test' },
    ]);
  });

  it('skips a value of a later release without deleting it', async () => {
    const storage = new MemoryStorage();
    await storage.setItem('drafts/user1/a', '{"schemaVersion":999,"value":{}}');
    expect(await new StorageNamespace(storage, 'drafts/user1/').readAllValues()).toEqual([]);
    expect(await storage.getAllKeys()).toEqual(['drafts/user1/a']);
  });

  it('reads the other values when one read fails', async () => {
    const storage = new MemoryStorage();
    const namespace = new StorageNamespace(storage, 'drafts/user1/');
    await namespace.writeValue('a', 'first');
    await namespace.writeValue('b', 'second');
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Row too big'));
    expect(await namespace.readAllValues()).toEqual(['second']);
  });
});
