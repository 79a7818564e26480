import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { useCommand } from '@/contexts/data/useCommand';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { buildDocumentQueueQuery } from '@/domain/documents/queries';
import type { ReviewFormValues } from './reviewFormSchema';

export interface Review {
  /** Stays true after a successful save, while the screen closes. */
  isSaving: boolean;
  hasNextDocument: boolean;
  saveDecision(values: ReviewFormValues): void;
}

/** Saves a decision, then opens the queue's next document if isFromQueue, or else goes back. */
export function useReview(documentId: string, isFromQueue: boolean): Review {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMessage } = useSnackbar();
  const [isSaved, setIsSaved] = useState(false);
  const queueQuery = useDocuments(isFromQueue ? { ...buildDocumentQueueQuery(), limit: 2 } : null, {
    isLive: true,
  });
  const nextDocument = queueQuery.data?.find((document) => document.id !== documentId);

  const leaveScreen = useEffectEvent(() =>
    nextDocument
      ? navigation.replace('DocumentReview', { documentId: nextDocument.id, isFromQueue })
      : navigation.goBack(),
  );
  // An effect does not run when the admin has already left the screen during a slow save.
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved]);

  function finishReview(decision: ReviewFormValues['decision']): void {
    showMessage(t(`documents.review.saved.${decision}`));
    setIsSaved(true);
  }

  const verification = useCommand('verifyDocument', {
    errorTitle: t('documents.review.verifyError'),
    onSuccess: () => finishReview('verified'),
  });
  const rejection = useCommand('rejectDocument', {
    errorTitle: t('documents.review.rejectError'),
    onSuccess: () => finishReview('rejected'),
  });

  return {
    isSaving: isSaved || verification.isPending || rejection.isPending,
    hasNextDocument: nextDocument !== undefined,
    saveDecision: ({ decision, expiresOn, note }) =>
      decision === 'verified'
        ? verification.execute({ documentId, expiresOn })
        : rejection.execute({ documentId, note }),
  };
}
