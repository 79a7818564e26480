import { useQueuedUploads } from '@/app/media/useUploads';
import type { QueuedUpload } from '@/domain/documents/includeQueuedUploads';
import type { SyncItem, UploadOperation } from '@/services/sync/types';

export type QueuedDocument = SyncItem<UploadOperation<'uploadDocument'>>;

/** All uploads of one type are one entity in the queue, so a new file replaces a refused one. */
export function getDocumentEntityId(enrolmentId: string, typeId: string): string {
  return `${enrolmentId}_${typeId}`;
}

export function useQueuedDocument(enrolmentId: string, typeId: string): QueuedDocument | undefined {
  const entityId = getDocumentEntityId(enrolmentId, typeId);
  return useQueuedUploads('uploadDocument').find((item) => item.entityId === entityId);
}

/** Leaves out refused uploads, because their documents are still outstanding. */
export function useWaitingUploads(enrolmentId: string): QueuedUpload[] {
  return useQueuedUploads('uploadDocument')
    .filter(({ status }) => status === 'waiting')
    .map(({ operation }) => operation.input)
    .filter((input) => input.enrolmentId === enrolmentId);
}
