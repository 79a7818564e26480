import type { QueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from '@/domain/common/types';
import type { CollectionName } from '@/domain/database/collections';
import { restrictReaderToProvider, type DocumentReader } from '@/domain/database/reader';
import type { User } from '@/domain/people/types';
import { BoundedCache } from '@/services/cache/BoundedCache';
import { createQueryClient } from '@/services/cache/createQueryClient';
import { persistQueries, type CachedQuery } from '@/services/cache/persistQueries';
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

  private constructor(
    private readonly services: Services,
    user: User,
    onError: ErrorListener,
  ) {
    const { clock, database, random, storage } = services;
    this.reader = restrictReaderToProvider(database, user.providerId);
    this.queryClient = createQueryClient(onError);
    this.cache = new BoundedCache(storage, `cache/${user.id}/`);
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
        (collections) => this.refreshCollections(collections),
        this.media,
      ),
      onSessionError: onError,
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

  /** Sends what is waiting and reloads what is on screen. The outcome shows whether the phone is offline. */
  synchronize(): Promise<void> {
    this.syncQueue.sendWaitingItems();
    return this.queryClient.invalidateQueries();
  }

  /** Resolves once the visible queries on collections have reloaded or failed. */
  refreshCollections(collections: CollectionName[]): Promise<void> {
    return this.queryClient.invalidateQueries({
      predicate: ({ queryKey }) => collections.some((collection) => collection === queryKey[0]),
    });
  }

  close(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.syncQueue.stop();
    this.queryClient.clear();
  }

  async closeAndClearCache(): Promise<void> {
    this.close();
    const { push, sharing } = this.services;
    await Promise.all([
      this.cache.clear(),
      this.media.clearCaches(),
      push.clearMessages(),
      sharing.deleteFiles(),
    ]);
  }
}
