import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { ImportFile } from '@/domain/import/schemas';
import type { ImportPreview } from '@/domain/import/types';
import { pickImportFile } from '@/services/import/pickImportFile';

export interface PreviewState<Fields> {
  preview: ImportPreview<Fields> | undefined;
  fileName: string;
  isLoading: boolean;
  error: unknown;
  chooseFile(): void;
  /** Sends the chosen file again. */
  reload(): void;
  reset(): void;
}

/** A preview holds identity numbers, so it stays out of the persisted query cache. */
export function useImportPreview<Fields>(
  loadPreview: (file: ImportFile) => Promise<ImportPreview<Fields>>,
): PreviewState<Fields> {
  const { t } = useTranslation();
  const services = useServices();
  const { isDemo } = useSession();
  const previewMutation = useMutation({ mutationFn: loadPreview });
  const pickMutation = useMutation({
    mutationFn: async () =>
      isDemo ? { name: t('import.sampleFileName'), base64Content: '' } : pickImportFile(services),
    onMutate: () => previewMutation.reset(),
    onSuccess: (pickedFile) => pickedFile && previewMutation.mutate(pickedFile),
  });
  const file = previewMutation.variables;

  return {
    preview: previewMutation.data,
    fileName: file?.name ?? '',
    isLoading: pickMutation.isPending || previewMutation.isPending,
    error: pickMutation.error ?? previewMutation.error,
    chooseFile: () => pickMutation.mutate(),
    reload: () => file && previewMutation.mutate(file),
    reset: previewMutation.reset,
  };
}
