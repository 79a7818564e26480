import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useFormatters } from '@/components/useFormatters';
import type { Module } from '@/domain/learning/types';
import { useOfflineModule } from './useOfflineModule';

/** Attachments are a second step that shows their size, because learners pay for their data. */
export function SaveModuleButton({ module }: { module: Module }): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { hasAllLessons, missingAttachmentBytes, isSaving, saveNextPart } =
    useOfflineModule(module);
  const label = hasAllLessons
    ? t('learning.offline.saveAttachments', { size: formatFileSize(missingAttachmentBytes) })
    : t('learning.offline.save');
  return (
    <>
      {hasAllLessons && (
        <Banner tone="success" icon="cellphone-check" message={t('learning.offline.saved')} />
      )}
      {(!hasAllLessons || missingAttachmentBytes > 0) && (
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label={label}
          isLoading={isSaving}
          onPress={saveNextPart}
        />
      )}
    </>
  );
}
