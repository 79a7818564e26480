import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadStatus } from '@/app/media/UploadStatus';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { StatusChip } from '@/components/StatusChip';
import { spacing } from '@/config/theme';
import { isRenewalDue } from '@/domain/documents/documentStatus';
import type { ChecklistItem } from '@/domain/documents/listChecklistItems';
import { APPEARANCE_BY_STATUS } from './documentAppearance';
import { DocumentStatusChip } from './DocumentStatusChip';
import { useChecklistText } from './useChecklistText';
import type { QueuedDocument } from './useQueuedDocument';

interface ChecklistRowProps {
  item: ChecklistItem;
  queuedDocument?: QueuedDocument;
  onPress?: () => void;
}

export function ChecklistRow({ item, queuedDocument, onPress }: ChecklistRowProps): ReactElement {
  const { t } = useTranslation();
  const describeState = useChecklistText();
  const { documentType, group, status } = item;
  const { tone, tileIcon } = APPEARANCE_BY_STATUS[status];
  if (queuedDocument) {
    return (
      <ListRow
        leading={<IconTile icon="file-upload-outline" tone="neutral" />}
        title={documentType.name}
        onPress={onPress}
      >
        <UploadStatus item={queuedDocument} />
      </ListRow>
    );
  }

  // Only a required document can be outstanding.
  const hasStatus = group === 'required' || status !== 'outstanding';
  return (
    <ListRow
      leading={<IconTile icon={tileIcon} tone={hasStatus ? tone : 'neutral'} />}
      title={documentType.name}
      subtitle={describeState(item)}
      onPress={onPress}
    >
      {hasStatus && (
        <Row wrap gap={spacing.tiny}>
          <DocumentStatusChip status={status} />
          {isRenewalDue(item) && (
            <StatusChip tone="warning" icon="clock-outline" label={t('documents.expiresSoon')} />
          )}
        </Row>
      )}
    </ListRow>
  );
}
