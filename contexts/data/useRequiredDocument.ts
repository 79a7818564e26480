import type { Loadable } from '@/components/Loadable';
import { AppError } from '@/domain/common/errors';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import { useDocument } from './useDocument';
import type { ReadOptions } from './useLiveUpdates';

/** Like useDocument, but a missing document is the error `common.not_found`. */
export function useRequiredDocument<Collection extends CollectionName>(
  collection: Collection,
  id: string | undefined,
  options?: Pick<ReadOptions, 'isLive'>,
): Loadable<DocumentOf<Collection>> {
  const { data, ...state } = useDocument(collection, id, options);
  if (data === null) {
    const error = new AppError('common.not_found', `document ${collection}/${id} does not exist`);
    return { ...state, data: undefined, error };
  }
  return { ...state, data };
}
