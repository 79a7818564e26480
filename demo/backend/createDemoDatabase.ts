import type { Unsubscribe } from '@/domain/common/types';
import type { CollectionName } from '@/domain/database/collections';
import type { Database, DataListener } from '@/services/database/Database';
import type { Clock } from '@/services/device/Clock';
import type { MemoryServer } from './MemoryServer';

export function createDemoDatabase(server: MemoryServer, clock: Clock): Database {
  const { database } = server;

  function watchCollection<Data>(
    collection: CollectionName,
    readData: () => Promise<Data>,
    listener: DataListener<Data>,
  ): Unsubscribe {
    const emitData = (): void => void readData().then(listener.onData);
    emitData();
    return database.onCommit((writes) => {
      if (writes.some((write) => write.collection === collection)) {
        emitData();
      }
    });
  }

  return {
    getDocument: (collection, id) => database.getDocument(collection, id),
    listDocuments: (query) => database.listDocuments(query),
    countDocuments: (query) => database.countDocuments(query),
    watchDocument: (collection, id, listener) =>
      watchCollection(collection, () => database.getDocument(collection, id), listener),
    watchDocuments: (query, listener) =>
      watchCollection(query.collection, () => database.listDocuments(query), listener),
    applyOwnerWrite: (write) => server.applyOwnerWrite(write, clock.getNow()),
  };
}
