import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useCommand } from '@/contexts/data/useCommand';
import { useDialog } from '@/contexts/DialogContext';

interface DraftModulesBannerProps {
  programmeId: string;
  draftCount: number;
}

export function DraftModulesBanner({
  programmeId,
  draftCount,
}: DraftModulesBannerProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { execute, isPending } = useCommand('publishDraftModules', {
    errorTitle: t('authoring.drafts.publishError'),
  });

  async function publishDrafts(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('authoring.drafts.confirmTitle', { draftCount }),
      message: t('authoring.drafts.confirmMessage'),
      confirmLabel: t('authoring.publish'),
    });
    if (isConfirmed) {
      execute({ programmeId });
    }
  }

  return (
    <Banner
      tone="info"
      icon="eye-off-outline"
      message={t('authoring.drafts.message', { draftCount })}
      action={
        isPending ? undefined : { label: t('authoring.drafts.publishAll'), onPress: publishDrafts }
      }
    />
  );
}
