import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useDocument } from '@/contexts/data/useDocument';
import { useToday } from '@/contexts/useNow';
import {
  isRenewalDue,
  isUploadNeeded,
  listDocumentRequirements,
} from '@/domain/documents/documentStatus';
import { includeQueuedUploads } from '@/domain/documents/includeQueuedUploads';
import type { Enrolment } from '@/domain/enrolments/types';
import { useWaitingUploads } from './useQueuedDocument';

interface OutstandingDocumentsCardProps {
  enrolment: Pick<Enrolment, 'id' | 'providerId'>;
}

/** Lists the required documents to upload or, when there are none, those to renew. */
export function OutstandingDocumentsCard({
  enrolment,
}: OutstandingDocumentsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const waitingUploads = useWaitingUploads(enrolment.id);
  const { data: provider } = useDocument('providers', enrolment.providerId, { isLive: true });
  // Home's own listener keeps this query current.
  const { data: summary } = useDocument('progressSummaries', enrolment.id);

  const requirements =
    provider && summary
      ? listDocumentRequirements(
          includeQueuedUploads(summary, waitingUploads),
          provider.requiredDocumentTypes,
          today,
        )
      : [];
  const hasOutstanding = requirements.some(isUploadNeeded);
  const typeNames = requirements
    .filter(hasOutstanding ? isUploadNeeded : isRenewalDue)
    .map((requirement) => requirement.typeName);
  if (typeNames.length === 0) {
    return null;
  }
  const titleKey = hasOutstanding ? 'documents.outstandingCount' : 'documents.expiringCount';
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="file-document-outline" tone="warning" />}
        title={t(titleKey, { count: typeNames.length })}
        subtitle={typeNames.join(', ')}
        onPress={() => navigation.navigate('Documents')}
      />
    </RowGroup>
  );
}
