import type { CollectionName, DocumentOf } from './collections';

export type Write =
  | { type: 'set' | 'update'; collection: CollectionName; id: string; data: object }
  | { type: 'delete'; collection: CollectionName; id: string };

export function setDocument<Collection extends CollectionName>(
  collection: Collection,
  document: DocumentOf<Collection>,
): Write {
  return { type: 'set', collection, id: document.id, data: document };
}

/** Replaces the given top-level fields whole. Fails when the document does not exist. */
export function updateDocument<Collection extends CollectionName>(
  collection: Collection,
  id: string,
  fields: Partial<DocumentOf<Collection>>,
): Write {
  return { type: 'update', collection, id, data: fields };
}

export function deleteDocument(collection: CollectionName, id: string): Write {
  return { type: 'delete', collection, id };
}
