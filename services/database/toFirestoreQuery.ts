import {
  collection,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { getTotalOrdering, type AnyQuery } from '@/domain/database/query';

export function toFirestoreQuery(firestore: Firestore, definition: AnyQuery): Query {
  return query(
    collection(firestore, definition.collection),
    ...definition.filters.map((filter) => where(...filter)),
    ...getTotalOrdering(definition).map((ordering) => orderBy(...ordering)),
    ...(definition.startAfter ? [startAfter(...definition.startAfter)] : []),
    ...(definition.limit ? [limit(definition.limit)] : []),
  );
}
