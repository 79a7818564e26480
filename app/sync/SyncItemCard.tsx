import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadStatus } from '@/app/media/UploadStatus';
import { useAppNavigation, type AppNavigation } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useFormatters } from '@/components/useFormatters';
import { useSyncActions } from '@/contexts/data/useSyncQueue';
import { useDialog } from '@/contexts/DialogContext';
import { useNow } from '@/contexts/useNow';
import type { SyncEntityKind, SyncItem, UploadOperation } from '@/services/sync/types';

interface EntityPresentation {
  icon: IconName;
  openEditor?: (navigation: AppNavigation, item: SyncItem) => void;
}

function openLessonEditor(navigation: AppNavigation, { entityId, operation }: SyncItem): void {
  const { moduleId } = (operation as UploadOperation<'saveLesson'>).input;
  navigation.navigate('LessonForm', { moduleId, lessonId: entityId });
}

const PRESENTATION_BY_KIND: Record<SyncEntityKind, EntityPresentation> = {
  logEntry: {
    icon: 'clock-outline',
    openEditor: (navigation, item) =>
      navigation.navigate('LogEntryForm', { entryId: item.entityId }),
  },
  register: {
    icon: 'clipboard-check-outline',
    openEditor: (navigation, item) => navigation.navigate('Register', { sessionId: item.entityId }),
  },
  evidence: {
    icon: 'camera-outline',
    openEditor: (navigation, item) =>
      navigation.navigate('EvidenceForm', { draftId: item.entityId }),
  },
  document: {
    icon: 'file-document-outline',
    openEditor: (navigation) => navigation.navigate('Documents'),
  },
  lesson: { icon: 'book-edit-outline', openEditor: openLessonEditor },
  lessonProgress: { icon: 'book-open-outline' },
  notification: { icon: 'bell-outline' },
  settings: { icon: 'cog-outline' },
};

export function SyncItemCard({ item }: { item: SyncItem }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const navigation = useAppNavigation();
  const now = useNow();
  const { confirm } = useDialog();
  const { retryItem, discardItem } = useSyncActions();
  const { icon, openEditor } = PRESENTATION_BY_KIND[item.entityKind];
  const kindName = t(`sync.entityKinds.${item.entityKind}`);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardItem(item.id);
    }
  }

  return (
    <Card>
      <ListRow
        isFlush
        leading={<IconTile icon={icon} />}
        title={item.label || kindName}
        subtitle={`${kindName} · ${formatTimeAgo(item.createdAt, now)}`}
        action={
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            color="textSecondary"
            label={t('common.discard')}
            onPress={confirmDiscard}
          />
        }
      />
      <UploadStatus item={item} />
      {item.error && (
        <>
          <Banner tone="error" message={getErrorMessage(item.error)} />
          <Row>
            <Button
              flex={1}
              variant="secondary"
              label={t('common.retry')}
              onPress={() => retryItem(item.id)}
            />
            {openEditor && (
              <Button
                flex={1}
                label={t('common.edit')}
                onPress={() => openEditor(navigation, item)}
              />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}
