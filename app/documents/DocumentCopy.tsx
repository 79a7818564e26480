import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaGallery } from '@/app/media/MediaGallery';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { SectionHeader } from '@/components/SectionHeader';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useNow';
import { getCopyStatus } from '@/domain/documents/documentStatus';
import { DocumentDetails } from './DocumentDetails';

/** One upload of a document, as a section of its screen. */
export function DocumentCopy({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const isAdmin = useSession().user.role === 'admin';
  const documentQuery = useRequiredDocument('learnerDocuments', documentId, { isLive: true });
  return (
    <QueryState
      query={documentQuery}
      errorTitle={t('documents.documentLoadError')}
      skeletonRowCount={1}
      hasStaleBanner={false}
    >
      {(document) => (
        <>
          <SectionHeader title={t(`documents.copies.${getCopyStatus(document, today)}`)} />
          <MediaGallery files={[document.file]} />
          <DocumentDetails document={document} />
          {isAdmin && document.status === 'uploaded' && (
            <Button
              label={t('documents.review.title')}
              onPress={() => navigation.navigate('DocumentReview', { documentId })}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
