import { MemoryStorage } from '@/demo/MemoryStorage';
import { StorageNamespace } from './StorageNamespace';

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
});
