import { useSession } from '@/contexts/SessionContext';
import { useObservable } from '@/contexts/useObservable';
import type { CommandName } from '@/domain/commands/registry';
import type { CommandOperation, SyncItem, SyncRequest } from '@/services/sync/types';
import { useDeviceWrite } from './useDeviceWrite';

/** Each action resolves to false, after showing why, when the phone could not store the change. */
interface SyncActions {
  enqueue(request: SyncRequest): Promise<boolean>;
  retryItem(itemId: string): Promise<boolean>;
  discardItem(itemId: string): Promise<boolean>;
}

export function useSyncActions(): SyncActions {
  const { syncQueue } = useSession().session;
  const awaitWrite = useDeviceWrite();
  return {
    enqueue: (request) => awaitWrite(syncQueue.enqueue(request)),
    retryItem: (itemId) => awaitWrite(syncQueue.retryFailedItem(itemId)),
    discardItem: (itemId) => awaitWrite(syncQueue.discardItem(itemId)),
  };
}

/** Waiting and failed items, oldest first. */
export function useSyncItems(): SyncItem[] {
  return useObservable(useSession().session.syncQueue);
}

export function useQueuedCommands<Name extends CommandName>(
  name: Name,
): SyncItem<CommandOperation<Name>>[] {
  const items = useSyncItems().filter(
    ({ operation }) => operation.type === 'command' && operation.name === name,
  );
  return items as SyncItem<CommandOperation<Name>>[];
}
