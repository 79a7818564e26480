import { useMutation, useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { Module } from '@/domain/learning/types';
import { createDocumentOptions } from '@/services/cache/queryOptions';

interface OfflineLessons {
  /** The module's lessons that are in the phone's cache. */
  savedCount: number;
  isSaving: boolean;
  saveLessons: () => void;
}

export function useOfflineLessons(module: Module): OfflineLessons {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const { reader, queryClient } = useSession().session;
  const lessonOptions = module.publishedLessons.map(({ id }) =>
    createDocumentOptions(reader, 'lessons', id),
  );
  // A disabled query is restored from the phone's cache and makes no request.
  const cachedLessons = useQueries({
    queries: lessonOptions.map((options) => ({ ...options, enabled: false })),
  });
  const { mutateAsync, isPending } = useMutation({
    mutationFn: () => Promise.all(lessonOptions.map((options) => queryClient.fetchQuery(options))),
  });

  function saveLessons(): void {
    mutateAsync().catch((error) =>
      showError({ title: t('learning.offline.saveError'), error, onRetry: saveLessons }),
    );
  }

  return {
    savedCount: cachedLessons.filter(({ data }) => data).length,
    isSaving: isPending,
    saveLessons,
  };
}
