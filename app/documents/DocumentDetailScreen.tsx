import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaField } from '@/app/media/MediaField';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Loadable } from '@/components/Loadable';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { useDocument } from '@/contexts/data/useDocument';
import { useSession } from '@/contexts/SessionContext';
import { getUploadKind, listCurrentDocumentIds } from '@/domain/documents/documentStatus';
import type { ChecklistItem } from '@/domain/documents/listChecklistItems';
import { isPhoto } from '@/domain/media/fileTypes';
import type { ProgressSummary } from '@/domain/progress/types';
import { ChecklistRow } from './ChecklistRow';
import { DocumentCopy } from './DocumentCopy';
import { PhotoTips } from './PhotoTips';
import { QueuedDocumentCard } from './QueuedDocumentCard';
import { RejectionBanner } from './RejectionBanner';
import { useChecklist, type Checklist } from './useChecklist';
import { useDocumentUpload } from './useDocumentUpload';
import { useQueuedDocument } from './useQueuedDocument';

interface DocumentDetailProps {
  item: ChecklistItem;
  summary: ProgressSummary;
  checklistQuery: Loadable<Checklist>;
}

function DocumentDetail({ item, summary, checklistQuery }: DocumentDetailProps): ReactElement {
  const { t } = useTranslation();
  const { documentType } = item;
  const isOwner = useSession().user.id === summary.learnerId;
  const queuedDocument = useQueuedDocument(summary.enrolmentId, documentType.id);
  const upload = useDocumentUpload(summary.enrolmentId, documentType);
  const documentIds = listCurrentDocumentIds(summary.documentsByTypeId[documentType.id]);
  const { data: latestDocument } = useDocument('learnerDocuments', documentIds[0]);

  const isActive = summary.enrolmentStatus === 'active';
  const canUpload =
    isOwner && isActive && !documentType.archived && queuedDocument?.status !== 'waiting';
  return (
    <Screen
      title={t('documents.detailTitle')}
      onRefresh={checklistQuery.refetch}
      footer={
        canUpload &&
        upload.files.length > 0 && (
          <Button
            icon="upload-outline"
            label={t('documents.send')}
            isLoading={upload.isSubmitting}
            onPress={upload.submitFiles}
          />
        )
      }
    >
      <StaleDataBanner query={checklistQuery} />
      {queuedDocument ? (
        <QueuedDocumentCard item={queuedDocument} />
      ) : (
        <>
          <RowGroup>
            <ChecklistRow item={item} />
          </RowGroup>
          <RejectionBanner document={latestDocument} />
        </>
      )}
      {isOwner && !isActive && <Banner tone="info" message={t('documents.enrolmentInactive')} />}
      {canUpload && (
        <>
          <SectionHeader title={t(`documents.uploadTitles.${getUploadKind(item)}`)} />
          <MediaField
            purpose="document"
            ownerId={upload.entityId}
            files={upload.files}
            onChange={upload.setFiles}
          />
          {item.status === 'outstanding' && upload.files.every(isPhoto) && <PhotoTips />}
        </>
      )}
      {documentIds.map((documentId) => (
        <DocumentCopy key={documentId} documentId={documentId} />
      ))}
    </Screen>
  );
}

export function DocumentDetailScreen({ route }: RouteProps<'DocumentDetail'>): ReactElement {
  const { enrolmentId, typeId } = route.params;
  const { t } = useTranslation();
  const checklistQuery = useChecklist(enrolmentId);
  const checklist = checklistQuery.data;
  const item = checklist?.items.find(({ documentType }) => documentType.id === typeId);
  if (checklist && item) {
    return (
      <DocumentDetail item={item} summary={checklist.summary} checklistQuery={checklistQuery} />
    );
  }
  return (
    <Screen title={t('documents.detailTitle')}>
      <QueryState query={checklistQuery} errorTitle={t('documents.documentLoadError')}>
        {() => <Banner tone="info" message={t('documents.errors.type_unavailable')} />}
      </QueryState>
    </Screen>
  );
}
