import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Module } from '@/domain/learning/types';
import { useOfflineLessons } from './useOfflineLessons';

export function SaveModuleButton({ module }: { module: Module }): ReactElement {
  const { t } = useTranslation();
  const { savedCount, isSaving, saveLessons } = useOfflineLessons(module);
  if (savedCount === module.publishedLessons.length && !isSaving) {
    return <Banner tone="success" icon="cellphone-check" message={t('learning.offline.saved')} />;
  }
  return (
    <Button
      variant="secondary"
      icon="tray-arrow-down"
      label={t('learning.offline.save')}
      isLoading={isSaving}
      onPress={saveLessons}
    />
  );
}
