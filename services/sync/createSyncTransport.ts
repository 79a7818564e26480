import type { CommandRequest } from '@/domain/commands/registry';
import type { CollectionName } from '@/domain/database/collections';
import { countLocalBytes } from '@/domain/media/files';
import { waitForLessonInSummary } from '@/services/learning/waitForLessonInSummary';
import type { MediaSession } from '@/services/media/MediaSession';
import type { Services } from '@/services/Services';
import type { SendContext, SyncItem, SyncTransport } from './types';

const LARGE_UPLOAD_BYTES = 5 * 1024 * 1024;

/** Large uploads have a channel of their own, so that a video delays neither commands nor photos. */
function getChannel({ operation }: SyncItem): string {
  const isLargeUpload =
    operation.type === 'upload' && countLocalBytes(operation.files) > LARGE_UPLOAD_BYTES;
  return isLargeUpload ? 'largeUpload' : operation.type;
}

export function createSyncTransport(
  { commands, database }: Pick<Services, 'commands' | 'database'>,
  refreshCollections: (collections: CollectionName[]) => Promise<void>,
  mediaSession: MediaSession,
): SyncTransport {
  /** Resolves to the collections that the operation changed. */
  async function sendOperation(
    { id: commandId, operation }: SyncItem,
    context: SendContext,
  ): Promise<CollectionName[]> {
    switch (operation.type) {
      case 'command': {
        const { name, input } = operation;
        const response = await commands.execute({ commandId, name, input });
        return response.changedCollections;
      }
      case 'upload': {
        const { name, input } = operation;
        const response = await mediaSession.sendUpload(operation, context, (media) =>
          commands.execute({ commandId, name, input: { ...input, media } } as CommandRequest),
        );
        return response.changedCollections;
      }
      case 'ownerWrite':
        await database.applyOwnerWrite(operation.write);
        if (operation.write.collection === 'lessonProgress') {
          await waitForLessonInSummary(database, operation.write.data);
          return ['progressSummaries'];
        }
        return [operation.write.collection];
    }
  }

  return {
    getChannel,
    async sendItem(item, context) {
      // The item stays queued until the lists hold the server's copy, so its row never disappears.
      await refreshCollections(await sendOperation(item, context));
    },
  };
}
