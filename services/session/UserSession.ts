import type { QueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from '@/domain/common/types';
import type { CollectionName } from '@/domain/database/collections';
import { restrictReaderToProvider, type DocumentReader } from '@/domain/database/reader';
import type { User } from '@/domain/people/types';
import { BoundedCache } from '@/services/cache/BoundedCache';
import { createEvictingStorage } from '@/services/cache/createEvictingStorage';
import { createQueryClient } from '@/services/cache/createQueryClient';
import { persistQueries, type CachedQuery } from '@/services/cache/persistQueries';
import {
  assertQueriesReachedServer,
  refreshRecentLists,
  refreshVisibleQueries,
} from '@/services/cache/refreshQueries';
import { logFailure } from '@/services/common/logFailure';
import { MediaSession } from '@/services/media/MediaSession';
import type { Services } from '@/services/Services';
import { DraftStore } from '@/services/storage/DraftStore';
import { DEFAULT_USER_PREFERENCES, type UserPreferences } from '@/services/storage/preferences';
import { PreferenceStore } from '@/services/storage/PreferenceStore';
import { createSyncTransport } from '@/services/sync/createSyncTransport';
import { SyncQueue } from '@/services/sync/SyncQueue';

type ErrorListener = (error: unknown) => void;

/** All that the phone holds for one signed-in user: cache, queue, drafts and preferences. */
export class UserSession {
  /** Reads the user's provider from the server, bypassing the cache. */
  readonly reader: DocumentReader;
  readonly queryClient: QueryClient;
  readonly syncQueue: SyncQueue;
  readonly drafts: DraftStore;
  readonly preferences: PreferenceStore<UserPreferences>;
  readonly media: MediaSession;
  private readonly cache: BoundedCache<CachedQuery>;
  private subscriptions: Unsubscribe[] = [];
  private isClosed = false;

  private constructor(
    private readonly services: Services,
    user: User,
    onError: ErrorListener,
  ) {
    const { clock, database, random } = services;
    // A request can outlive its session, and its 401 must not end the next user's sign-in.
    const reportError: ErrorListener = (error) => {
      if (!this.isClosed) {
        onError(error);
      }
    };
    this.reader = restrictReaderToProvider(database, user.providerId);
    this.queryClient = createQueryClient(reportError);
    this.cache = new BoundedCache(services.storage, `cache/${user.id}/`);
    const storage = createEvictingStorage(services.storage, this.cache);
    this.drafts = new DraftStore(storage, user.id);
    this.preferences = new PreferenceStore(storage, `users/${user.id}`, DEFAULT_USER_PREFERENCES);
    this.media = new MediaSession(services, user.id, this.drafts, this.preferences);
    this.syncQueue = new SyncQueue({
      clock,
      random,
      storage,
      userId: user.id,
      transport: createSyncTransport(
        services,
        (collections) => this.cacheConfirmedWrite(collections),
        this.media,
      ),
      onSessionError: reportError,
    });
  }

  /** Waits for device storage only. onError receives the errors that may end the sign-in. */
  static async open(services: Services, user: User, onError: ErrorListener): Promise<UserSession> {
    const session = new UserSession(services, user, onError);
    await Promise.all([session.cache.load(), session.drafts.load(), session.preferences.load()]);
    await session.syncQueue.start();
    session.subscriptions = [
      persistQueries(session.queryClient, session.cache),
      session.media.start(session.syncQueue),
      services.connectivity.onChange(() => void session.synchronize()),
    ];
    return session;
  }

  /** Removes the server data of a user who has no open session. */
  static clearCachedData(services: Services, user: User): Promise<void> {
    return new UserSession(services, user, () => {}).closeAndClearCache();
  }

  /** Sends what is waiting and reloads what is on screen. The outcome shows whether the phone is offline. */
  synchronize(): Promise<void> {
    this.syncQueue.sendWaitingItems();
    return this.queryClient.invalidateQueries();
  }

  /** Resolves once the visible queries on collections have reloaded or failed. */
  refreshCollections(collections: CollectionName[]): Promise<void> {
    return refreshVisibleQueries(this.queryClient, collections);
  }

  close(): void {
    this.isClosed = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.syncQueue.stop();
    this.queryClient.clear();
  }

  /** The queue and drafts stay. */
  async closeAndClearCache(): Promise<void> {
    this.close();
    const { push, sharing } = this.services;
    await Promise.all([
      logFailure('Clearing the query cache', this.cache.clear()),
      logFailure('Clearing the media caches', this.media.clearCaches()),
      logFailure('Clearing notifications', push.clearMessages()),
      logFailure('Deleting exported files', sharing.deleteFiles()),
    ]);
  }

  /**
   * Rejects when the connection is lost before the lists hold a confirmed write. Its item then stays
   * queued, and so stays visible offline; the server recognises the repeat.
   */
  private async cacheConfirmedWrite(collections: CollectionName[]): Promise<void> {
    // TanStack Query dates errors by the system clock.
    const startedAt = Date.now();
    await this.refreshCollections(collections);
    if (!this.isClosed) {
      await refreshRecentLists(this, this.cache.listKeys(), collections);
    }
    assertQueriesReachedServer(this.queryClient, collections, startedAt);
  }
}
