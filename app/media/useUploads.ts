import { useSyncActions, useSyncItems } from '@/contexts/data/useSyncQueue';
import type {
  SyncItem,
  SyncRequest,
  UploadCommandName,
  UploadOperation,
} from '@/services/sync/types';

type UploadRequest<Name extends UploadCommandName> = Omit<SyncRequest, 'operation'> &
  Pick<UploadOperation<Name>, 'name' | 'input' | 'files'>;

type EnqueueUpload = <Name extends UploadCommandName>(
  request: UploadRequest<Name>,
) => Promise<boolean>;

/** The returned function resolves to false, after showing why, when the phone cannot store the item. */
export function useEnqueueUpload(): EnqueueUpload {
  const { enqueue } = useSyncActions();
  const items = useSyncItems();
  return ({ name, input, files, ...entity }) => {
    const failedOperation = items.find(
      ({ status, entityKind, entityId }) =>
        status === 'failed' && entityKind === entity.entityKind && entityId === entity.entityId,
    )?.operation;
    // A correction does not send the files of the refused item again.
    const uploadsByPath = failedOperation?.type === 'upload' ? failedOperation.uploadsByPath : {};
    return enqueue({ ...entity, operation: { type: 'upload', name, input, files, uploadsByPath } });
  };
}

/** Waiting and failed uploads of one command, oldest first. */
export function useQueuedUploads<Name extends UploadCommandName>(
  name: Name,
): SyncItem<UploadOperation<Name>>[] {
  const items = useSyncItems().filter(
    ({ operation }) => operation.type === 'upload' && operation.name === name,
  );
  return items as SyncItem<UploadOperation<Name>>[];
}
