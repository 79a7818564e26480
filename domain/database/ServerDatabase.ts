import type { DocumentReader } from './reader';
import type { Write } from './writes';

export interface TransactionOutcome<Result> {
  writes: Write[];
  result: Result;
}

/** Unrestricted access to every provider: Firestore in the functions, memory in demo mode. */
export interface ServerDatabase extends DocumentReader {
  /** Commits the returned writes atomically. execute may run more than once. */
  runTransaction<Result>(
    execute: (reader: DocumentReader) => Promise<TransactionOutcome<Result>>,
  ): Promise<Result>;
  /** Commits writes atomically. */
  commitWrites(writes: Write[]): Promise<void>;
}
