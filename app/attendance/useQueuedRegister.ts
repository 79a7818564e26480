import { useQueuedCommands } from '@/contexts/data/useSyncQueue';
import type { QueuedMarks } from '@/domain/attendance/deviceRegister';
import type { SyncItem } from '@/services/sync/types';

export interface QueuedRegister extends QueuedMarks {
  /** Null when the queue holds nothing for the session. */
  syncStatus: SyncItem['status'] | null;
  failedItem: SyncItem | null;
}

export function useQueuedRegister(sessionId: string): QueuedRegister {
  const submissions = useQueuedCommands('submitRegister');
  const edits = useQueuedCommands('editRegister');
  const items = [...submissions, ...edits]
    .filter((item) => item.entityId === sessionId)
    .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
  const failedItem = items.find((item) => item.status === 'failed') ?? null;
  return {
    syncStatus: (failedItem ?? items[0])?.status ?? null,
    failedItem,
    waitingMarks: items.flatMap((item) =>
      item.status === 'waiting' ? item.operation.input.marks : [],
    ),
    refusedMarks: failedItem?.operation.input.marks ?? [],
  };
}
