import type { CollectionName } from '@/domain/database/collections';
import type { Services } from '@/services/Services';
import type { SyncItem, SyncTransport } from './types';

/** Resolves to the collections that the operation changed. */
async function sendOperation(
  { commands, database }: Services,
  { id, operation }: SyncItem,
): Promise<CollectionName[]> {
  switch (operation.type) {
    case 'command': {
      const response = await commands.execute({
        commandId: id,
        name: operation.name,
        input: operation.input,
      });
      return response.changedCollections;
    }
    case 'ownerWrite':
      await database.applyOwnerWrite(operation.write);
      return [operation.write.collection];
  }
}

export function createSyncTransport(
  services: Services,
  refreshCollections: (collections: CollectionName[]) => Promise<void>,
): SyncTransport {
  return {
    getChannel: (item) => item.operation.type,
    async sendItem(item) {
      // The item stays queued until the lists hold the server's copy, so its row never disappears.
      await refreshCollections(await sendOperation(services, item));
    },
  };
}
