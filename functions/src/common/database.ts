import type {
  DocumentReference,
  Query as FirestoreQuery,
  Transaction,
} from 'firebase-admin/firestore';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import { getTotalOrdering, type AnyQuery, type Query } from '@/domain/database/query';
import type { DocumentReader } from '@/domain/database/reader';
import type { ServerDatabase } from '@/domain/database/ServerDatabase';
import type { Write } from '@/domain/database/writes';
import { firestore } from './firebase';

/** The methods that a Transaction and a WriteBatch share. */
interface WriteTarget {
  set(reference: DocumentReference, data: object): unknown;
  update(reference: DocumentReference, data: object): unknown;
  delete(reference: DocumentReference): unknown;
}

function createFirestoreQuery(query: AnyQuery): FirestoreQuery {
  let firestoreQuery: FirestoreQuery = firestore.collection(query.collection);
  for (const [field, operator, value] of query.filters) {
    firestoreQuery = firestoreQuery.where(field, operator, value);
  }
  for (const [field, direction] of getTotalOrdering(query)) {
    firestoreQuery = firestoreQuery.orderBy(field, direction);
  }
  if (query.startAfter) {
    firestoreQuery = firestoreQuery.startAfter(...query.startAfter);
  }
  return query.limit === undefined ? firestoreQuery : firestoreQuery.limit(query.limit);
}

/** Reads inside transaction when one is given. */
export function createReader(transaction?: Transaction): DocumentReader {
  return {
    async getDocument<Collection extends CollectionName>(collection: Collection, id: string) {
      const reference = firestore.collection(collection).doc(id);
      const snapshot = await (transaction ? transaction.get(reference) : reference.get());
      return (snapshot.data() ?? null) as DocumentOf<Collection> | null;
    },
    async listDocuments<Collection extends CollectionName>(query: Query<Collection>) {
      const rowsQuery = createFirestoreQuery(query);
      const snapshot = await (transaction && !query.isUnlocked
        ? transaction.get(rowsQuery)
        : rowsQuery.get());
      return snapshot.docs.map((document) => document.data() as DocumentOf<Collection>);
    },
    async countDocuments(query) {
      const countQuery = createFirestoreQuery(query).count();
      const snapshot = await (transaction ? transaction.get(countQuery) : countQuery.get());
      return snapshot.data().count;
    },
  };
}

export function addWrites(target: WriteTarget, writes: Write[]): void {
  for (const write of writes) {
    const reference = firestore.collection(write.collection).doc(write.id);
    if (write.type === 'delete') {
      target.delete(reference);
    } else {
      target[write.type](reference, write.data);
    }
  }
}

export const database: ServerDatabase = {
  ...createReader(),

  runTransaction: (execute) =>
    firestore.runTransaction(async (transaction) => {
      const { writes, result } = await execute(createReader(transaction));
      addWrites(transaction, writes);
      return result;
    }),

  async commitWrites(writes) {
    const batch = firestore.batch();
    addWrites(batch, writes);
    await batch.commit();
  },
};
