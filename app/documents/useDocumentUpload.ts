import { useState } from 'react';
import { useEnqueueUpload } from '@/app/media/useUploads';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { useServices } from '@/contexts/ServicesContext';
import { useDiscardConfirmation } from '@/contexts/useDiscardConfirmation';
import { useNewId } from '@/contexts/useNewId';
import type { DocumentType } from '@/domain/documents/types';
import type { AnyFile } from '@/domain/media/types';
import { getDocumentEntityId } from './useQueuedDocument';

interface DocumentUpload {
  entityId: string;
  files: AnyFile[];
  setFiles(files: AnyFile[]): void;
  isSubmitting: boolean;
  /** Queues files and leaves the screen. */
  submitFiles(): Promise<void>;
}

export function useDocumentUpload(enrolmentId: string, documentType: DocumentType): DocumentUpload {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const enqueueUpload = useEnqueueUpload();
  const documentId = useNewId();
  const [files, setFiles] = useState<AnyFile[]>([]);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const { allowLeaving } = useDiscardConfirmation(files.length > 0);
  const entityId = getDocumentEntityId(enrolmentId, documentType.id);

  async function submitFiles(): Promise<void> {
    setIsSubmitting(true);
    const isQueued = await enqueueUpload({
      entityKind: 'document',
      entityId,
      label: documentType.name,
      name: 'uploadDocument',
      input: { id: documentId, enrolmentId, typeId: documentType.id },
      files,
    });
    if (isQueued) {
      haptics.signalSuccess();
      allowLeaving();
      navigation.goBack();
    } else {
      setIsSubmitting(false);
    }
  }

  return { entityId, files, setFiles, isSubmitting, submitFiles };
}
