import type { Unsubscribe } from '@/domain/common/types';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import type { OwnerWrite } from '@/domain/database/ownerWrites';
import type { Query } from '@/domain/database/query';
import type { DocumentReader } from '@/domain/database/reader';

export interface DataListener<Data> {
  onData(data: Data): void;
  /** The listener has ended. A lost connection is not an error: the listener resumes. */
  onError(error: unknown): void;
}

/** Every result comes from the server. A read rejects when the server is unreachable. */
export interface Database extends DocumentReader {
  watchDocument<Collection extends CollectionName>(
    collection: Collection,
    id: string,
    listener: DataListener<DocumentOf<Collection> | null>,
  ): Unsubscribe;
  watchDocuments<Collection extends CollectionName>(
    query: Query<Collection>,
    listener: DataListener<DocumentOf<Collection>[]>,
  ): Unsubscribe;
  applyOwnerWrite(write: OwnerWrite): Promise<void>;
}
