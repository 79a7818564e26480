import { useMutation, useQueries, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { sumBy } from '@/domain/common/arrays';
import type { Module } from '@/domain/learning/types';
import type { MediaFile } from '@/domain/media/types';
import { createDocumentOptions } from '@/services/cache/queryOptions';
import type { MediaCache } from '@/services/media/MediaCache';

interface OfflineModule {
  hasAllLessons: boolean;
  /** The size of the saved lessons' attachments that are not on the phone. */
  missingAttachmentBytes: number;
  isSaving: boolean;
  /** Saves the lessons or, once those are saved, their attachments. */
  saveNextPart: () => void;
}

async function listMissingFiles(cache: MediaCache, files: MediaFile[]): Promise<MediaFile[]> {
  const isCached = await Promise.all(files.map((file) => cache.hasFile(file)));
  return files.filter((_, index) => !isCached[index]);
}

export function useOfflineModule(module: Module): OfflineModule {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const { media, reader, queryClient } = useSession().session;
  const lessonOptions = module.publishedLessons.map(({ id }) =>
    createDocumentOptions(reader, 'lessons', id),
  );
  // A disabled query is restored from the phone's cache and makes no request.
  const savedLessons = useQueries({
    queries: lessonOptions.map((options) => ({ ...options, enabled: false })),
  }).flatMap(({ data }) => data ?? []);
  const hasAllLessons = savedLessons.length === lessonOptions.length;
  const attachments = savedLessons.flatMap((lesson) => lesson.attachments);
  const { data: missingFiles = [], refetch: reloadMissingFiles } = useQuery({
    queryKey: ['missingAttachments', attachments],
    queryFn: () => listMissingFiles(media.attachmentCache, attachments),
    staleTime: 0,
  });

  async function saveLessons(): Promise<void> {
    await Promise.all(lessonOptions.map((options) => queryClient.fetchQuery(options)));
  }

  async function saveAttachments(): Promise<void> {
    for (const file of attachments) {
      await media.attachmentCache.getUri(file);
    }
    await reloadMissingFiles();
  }

  const { mutateAsync, isPending } = useMutation({
    mutationFn: hasAllLessons ? saveAttachments : saveLessons,
  });

  function saveNextPart(): void {
    mutateAsync().catch((error) =>
      showError({ title: t('learning.offline.saveError'), error, onRetry: saveNextPart }),
    );
  }

  return {
    hasAllLessons,
    missingAttachmentBytes: sumBy(missingFiles, (file) => file.sizeBytes),
    isSaving: isPending,
    saveNextPart,
  };
}
