import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { getErrorDetails, isSessionError } from '@/domain/common/errors';
import { readThumbnailDataUri } from '@/services/media/readThumbnailDataUri';
import type { ExportProgress, ExportTask } from './ExportTask';

export interface ExportState {
  /** Null while no export runs. */
  progress: ExportProgress | null;
  startExport(task: ExportTask): void;
  cancelExport(): void;
}

/** Runs a task and opens the share sheet with its file. Leaving the screen cancels the task. */
export function useExport(): ExportState {
  const { t } = useTranslation();
  const { clock, sharing } = useServices();
  const { user, session, isDemo } = useSession();
  const { showError } = useSnackbar();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function runTask({
    task,
    signal,
  }: {
    task: ExportTask;
    signal: AbortSignal;
  }): Promise<void> {
    function reportProgress(nextProgress: ExportProgress | null): void {
      if (signal.aborted) {
        throw new Error('the export was cancelled');
      }
      setProgress(nextProgress);
    }
    const file = await task({
      user,
      reader: session.reader,
      sharing,
      now: clock.getNow(),
      isDemo,
      readThumbnail: (mediaFile) => readThumbnailDataUri(session.media.cache, mediaFile),
      reportProgress,
    });
    reportProgress(null);
    await sharing.openShareSheet(file);
  }

  // As a mutation, a refused sign-in reaches the session's error listener.
  const { mutateAsync } = useMutation({ mutationFn: runTask });

  function handleError(error: unknown, retry: () => void): void {
    setProgress(null);
    if (getErrorDetails(error).code.startsWith('exports.')) {
      showError({ title: t('exports.nothingToExport'), error });
    } else if (!isSessionError(error)) {
      showError({ title: t('exports.exportError'), error, onRetry: retry });
    }
  }

  function cancelExport(): void {
    abortController.current?.abort();
    setProgress(null);
  }

  function startExport(task: ExportTask): void {
    cancelExport();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setProgress({ completedCount: 0, totalCount: 0 });
    mutateAsync({ task, signal }).catch((error) => {
      if (!signal.aborted) {
        handleError(error, () => startExport(task));
      }
    });
  }

  return { progress, startExport, cancelExport };
}
