import { createSerialRunner } from '@/domain/common/createSerialRunner';
import type { Unsubscribe } from '@/domain/common/types';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';
import type { DocumentReader } from '@/domain/database/reader';
import type { ServerDatabase, TransactionOutcome } from '@/domain/database/ServerDatabase';
import { setDocument, type Write } from '@/domain/database/writes';
import { executeQuery } from './executeQuery';

/** Stored documents are shared with callers and replaced, never mutated, by a write. */
export class MemoryDatabase implements ServerDatabase {
  private readonly collections = new Map<CollectionName, Map<string, object>>();
  private readonly listeners = new Set<(writes: Write[]) => void>();
  private readonly runSerially = createSerialRunner();

  async getDocument<Collection extends CollectionName>(
    collection: Collection,
    id: string,
  ): Promise<DocumentOf<Collection> | null> {
    return this.getCollection(collection).get(id) ?? null;
  }

  async listDocuments<Collection extends CollectionName>(
    query: Query<Collection>,
  ): Promise<DocumentOf<Collection>[]> {
    return executeQuery([...this.getCollection(query.collection).values()], query);
  }

  async countDocuments<Collection extends CollectionName>(
    query: Query<Collection>,
  ): Promise<number> {
    return (await this.listDocuments(query)).length;
  }

  /** Transactions run one at a time, which makes them serializable like Firestore's. */
  runTransaction<Result>(
    execute: (reader: DocumentReader) => Promise<TransactionOutcome<Result>>,
  ): Promise<Result> {
    return this.runSerially(async () => {
      const { writes, result } = await execute(this);
      this.applyWrites(writes);
      return result;
    });
  }

  commitWrites(writes: Write[]): Promise<void> {
    return this.runTransaction(async () => ({ writes, result: undefined }));
  }

  onCommit(listener: (writes: Write[]) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns the writes that reproduce this database in an empty one. */
  exportWrites(): Write[] {
    return [...this.collections.keys()].flatMap((collection) =>
      [...this.getCollection(collection).values()].map((document) =>
        setDocument(collection, document),
      ),
    );
  }

  private getCollection<Collection extends CollectionName>(
    collection: Collection,
  ): Map<string, DocumentOf<Collection>> {
    const documents = this.collections.get(collection) ?? new Map();
    this.collections.set(collection, documents);
    return documents;
  }

  private applyWrites(writes: Write[]): void {
    for (const write of writes) {
      const documents: Map<string, object> = this.getCollection(write.collection);
      if (write.type === 'delete') {
        documents.delete(write.id);
      } else if (write.type === 'set') {
        documents.set(write.id, write.data);
      } else if (documents.has(write.id)) {
        documents.set(write.id, { ...documents.get(write.id), ...write.data });
      } else {
        throw new Error(
          `cannot update ${write.collection}/${write.id}: the document does not exist`,
        );
      }
    }
    this.listeners.forEach((listener) => listener(writes));
  }
}
