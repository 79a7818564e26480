import {
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  setDoc,
  updateDoc,
  type DocumentSnapshot,
  type FirestoreError,
  type QuerySnapshot,
} from 'firebase/firestore';
import { isTransientError } from '@/domain/common/errors';
import type { Unsubscribe } from '@/domain/common/types';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import type { OwnerWrite } from '@/domain/database/ownerWrites';
import type { Query } from '@/domain/database/query';
import type { FirebaseConnection } from '@/services/firebase/connectFirebase';
import { awaitFirebaseRequest, convertFirebaseError } from '@/services/firebase/firebaseErrors';
import { requireIdToken } from '@/services/firebase/requireIdToken';
import type { Database, DataListener } from './Database';
import { toFirestoreQuery } from './toFirestoreQuery';

// Without metadata changes, no snapshot follows a cached one when the server confirms the same rows.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function readRow<Row>(snapshot: DocumentSnapshot): Row | null {
  return snapshot.exists() ? (snapshot.data() as Row) : null;
}

function readRows<Row>(snapshot: QuerySnapshot): Row[] {
  return snapshot.docs.map((document) => document.data() as Row);
}

function createSnapshotObserver<Snapshot extends DocumentSnapshot | QuerySnapshot, Data>(
  listener: DataListener<Data>,
  readData: (snapshot: Snapshot) => Data,
): { next(snapshot: Snapshot): void; error(error: FirestoreError): void } {
  return {
    next(snapshot) {
      // Offline, the SDK answers from its empty memory cache, which would look like "no records".
      if (!snapshot.metadata.fromCache) {
        listener.onData(readData(snapshot));
      }
    },
    error: (error) => listener.onError(convertFirebaseError(error)),
  };
}

export class FirestoreDatabase implements Database {
  private hasLostConnection = false;
  private reconnection: Promise<void> = Promise.resolve();

  constructor(private readonly connection: FirebaseConnection) {}

  async getDocument<Collection extends CollectionName>(
    collection: Collection,
    id: string,
  ): Promise<DocumentOf<Collection> | null> {
    const reference = doc(this.connection.firestore, collection, id);
    return readRow(await this.sendRequest(() => getDocFromServer(reference)));
  }

  async listDocuments<Collection extends CollectionName>(
    query: Query<Collection>,
  ): Promise<DocumentOf<Collection>[]> {
    const firestoreQuery = toFirestoreQuery(this.connection.firestore, query);
    return readRows(await this.sendRequest(() => getDocsFromServer(firestoreQuery)));
  }

  async countDocuments<Collection extends CollectionName>(
    query: Query<Collection>,
  ): Promise<number> {
    const firestoreQuery = toFirestoreQuery(this.connection.firestore, query);
    const snapshot = await this.sendRequest(() => getCountFromServer(firestoreQuery));
    return snapshot.data().count;
  }

  watchDocument<Collection extends CollectionName>(
    collection: Collection,
    id: string,
    listener: DataListener<DocumentOf<Collection> | null>,
  ): Unsubscribe {
    const reference = doc(this.connection.firestore, collection, id);
    return onSnapshot(
      reference,
      LISTEN_OPTIONS,
      createSnapshotObserver(listener, readRow<DocumentOf<Collection>>),
    );
  }

  watchDocuments<Collection extends CollectionName>(
    query: Query<Collection>,
    listener: DataListener<DocumentOf<Collection>[]>,
  ): Unsubscribe {
    const firestoreQuery = toFirestoreQuery(this.connection.firestore, query);
    return onSnapshot(
      firestoreQuery,
      LISTEN_OPTIONS,
      createSnapshotObserver(listener, readRows<DocumentOf<Collection>>),
    );
  }

  async applyOwnerWrite(write: OwnerWrite): Promise<void> {
    await requireIdToken(this.connection.auth);
    const reference = doc(this.connection.firestore, write.collection, write.id);
    await this.sendRequest(() =>
      write.type === 'set' ? setDoc(reference, write.data) : updateDoc(reference, write.data),
    );
  }

  /** After a failure the SDK backs off for up to 60 s, so the next request restarts its connection. */
  private async sendRequest<Result>(startRequest: () => Promise<Result>): Promise<Result> {
    const { firestore } = this.connection;
    if (this.hasLostConnection) {
      this.hasLostConnection = false;
      this.reconnection = disableNetwork(firestore).then(() => enableNetwork(firestore));
    }
    const { reconnection } = this;
    try {
      return await awaitFirebaseRequest(reconnection.then(startRequest));
    } catch (error) {
      // A request that a later restart interrupted says nothing about the new connection.
      if (isTransientError(error) && reconnection === this.reconnection) {
        this.hasLostConnection = true;
      }
      throw error;
    }
  }
}
