import { groupBy } from '@/domain/common/arrays';
import { createSerialRunner } from '@/domain/common/createSerialRunner';
import { getErrorDetails, isSessionError, isTransientError } from '@/domain/common/errors';
import { createId } from '@/domain/common/random';
import { Observable } from '@/services/common/Observable';
import type { Services } from '@/services/Services';
import { StorageNamespace } from '@/services/storage/StorageNamespace';
import { RetrySchedule } from './RetrySchedule';
import type { SyncItem, SyncOperation, SyncRequest, SyncTransport } from './types';

interface SyncQueueOptions extends Pick<Services, 'clock' | 'random' | 'storage'> {
  userId: string;
  transport: SyncTransport;
  onSessionError(error: unknown): void;
}

function getEntityKey({ entityKind, entityId }: SyncRequest): string {
  return `${entityKind}/${entityId}`;
}

/**
 * One user's writes on their way to the server, oldest first. An item reaches device storage
 * before it shows, and leaves only when the server confirms it or its owner discards it.
 */
export class SyncQueue extends Observable<SyncItem[]> {
  private readonly itemStorage: StorageNamespace<SyncItem>;
  private readonly runStorageChange = createSerialRunner();
  private readonly retrySchedule = new RetrySchedule(() => this.sendDueItems());
  private readonly sendsByChannel = new Map<
    string,
    { itemId: string; controller: AbortController }
  >();
  private isRunning = false;

  constructor(private readonly options: SyncQueueOptions) {
    super([]);
    this.itemStorage = new StorageNamespace(options.storage, `queue/${options.userId}/`);
  }

  get hasSkippedItems(): boolean {
    return this.itemStorage.hasSkippedValues;
  }

  async start(): Promise<void> {
    this.setItems(await this.itemStorage.readAllValues());
    this.isRunning = true;
    this.sendDueItems();
  }

  stop(): void {
    this.isRunning = false;
    this.retrySchedule.clear();
    this.sendsByChannel.forEach(({ controller }) => controller.abort());
  }

  /** Resolves once the item is stored. It replaces a failed item of the same entity. */
  enqueue(request: SyncRequest): Promise<void> {
    return this.runStorageChange(async () => {
      const failedItem = this.getValue().find(
        (item) => item.status === 'failed' && getEntityKey(item) === getEntityKey(request),
      );
      return this.saveItem({
        ...request,
        id: createId(this.options.random),
        // The number is the storage key, so a correction replaces the failed item in one write.
        sequenceNumber: failedItem?.sequenceNumber ?? (await this.getNextSequenceNumber()),
        createdAt: this.options.clock.getNow().toISOString(),
        status: 'waiting',
        error: null,
      });
    });
  }

  /** Ends the backoff of every waiting item. */
  sendWaitingItems(): void {
    this.retrySchedule.clear();
    this.sendDueItems();
  }

  retryFailedItem(itemId: string): Promise<void> {
    return this.updateItem(itemId, { status: 'waiting', error: null });
  }

  async discardItem(itemId: string): Promise<void> {
    await this.removeItem(itemId);
    [...this.sendsByChannel.values()].find((send) => send.itemId === itemId)?.controller.abort();
  }

  private sendDueItems(): void {
    for (const [item] of groupBy(this.getValue(), getEntityKey).values()) {
      const channel = this.options.transport.getChannel(item);
      const isDue = item.status === 'waiting' && !this.retrySchedule.isDelayed(item.id);
      if (this.isRunning && isDue && !this.sendsByChannel.has(channel)) {
        void this.sendOnChannel(item, channel);
      }
    }
  }

  private async sendOnChannel(item: SyncItem, channel: string): Promise<void> {
    const controller = new AbortController();
    this.sendsByChannel.set(channel, { itemId: item.id, controller });
    try {
      await this.sendItem(item, controller.signal);
    } catch (error) {
      if (this.isRunning && isSessionError(error)) {
        this.stop();
        this.options.onSessionError(error);
      } else if (this.isRunning) {
        this.retrySchedule.scheduleRetry(item.id);
      }
    }
    this.sendsByChannel.delete(channel);
    this.sendDueItems();
  }

  /** Records a confirmation or a refusal. Rejects when the item must be sent again. */
  private async sendItem(item: SyncItem, signal: AbortSignal): Promise<void> {
    try {
      await this.options.transport.sendItem(item, {
        signal,
        saveOperation: (operation) => this.saveProgress(item.id, operation),
      });
    } catch (error) {
      if (isTransientError(error) || isSessionError(error)) {
        throw error;
      }
      return this.updateItem(item.id, { status: 'failed', error: getErrorDetails(error) });
    }
    return this.removeItem(item.id);
  }

  /** Reads the stored keys, so that a new item never overwrites one that could not be read. */
  private async getNextSequenceNumber(): Promise<number> {
    const keys = await this.itemStorage.listKeys();
    return Math.max(0, ...keys.map(Number)) + 1;
  }

  /** On a full phone the progress stays in memory, because finishing the upload frees space. */
  private saveProgress(itemId: string, operation: SyncOperation): Promise<void> {
    return this.changeItem(itemId, (item) => {
      const updatedItem = { ...item, operation };
      return this.saveItem(updatedItem).catch(() => this.setItem(updatedItem));
    });
  }

  private updateItem(itemId: string, changes: Partial<SyncItem>): Promise<void> {
    return this.changeItem(itemId, (item) => this.saveItem({ ...item, ...changes }));
  }

  private removeItem(itemId: string): Promise<void> {
    return this.changeItem(itemId, async (item) => {
      await this.itemStorage.removeValue(String(item.sequenceNumber));
      this.setItems(this.listOtherItems(item));
    });
  }

  /** A stopped queue changes nothing, because a later queue of the same user owns the storage. */
  private changeItem(itemId: string, change: (item: SyncItem) => Promise<void>): Promise<void> {
    return this.runStorageChange(async () => {
      const item = this.getValue().find(({ id }) => id === itemId);
      if (item && this.isRunning) {
        await change(item);
      }
    });
  }

  private async saveItem(item: SyncItem): Promise<void> {
    await this.itemStorage.writeValue(String(item.sequenceNumber), item);
    this.setItem(item);
  }

  private setItem(item: SyncItem): void {
    this.setItems([...this.listOtherItems(item), item]);
  }

  private listOtherItems({ sequenceNumber }: SyncItem): SyncItem[] {
    return this.getValue().filter((item) => item.sequenceNumber !== sequenceNumber);
  }

  private setItems(items: SyncItem[]): void {
    this.setValue(items.sort((left, right) => left.sequenceNumber - right.sequenceNumber));
    this.sendDueItems();
  }
}
