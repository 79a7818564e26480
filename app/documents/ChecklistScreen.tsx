import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { mapLoadable } from '@/contexts/data/loadables';
import { useSession } from '@/contexts/SessionContext';
import type { ChecklistItem } from '@/domain/documents/listChecklistItems';
import { ChecklistRow } from './ChecklistRow';
import { ComplianceCard } from './ComplianceCard';
import { useChecklist } from './useChecklist';
import { useQueuedDocument } from './useQueuedDocument';

interface ChecklistScreenProps {
  enrolmentId: string;
}

function LinkedRow({
  enrolmentId,
  item,
}: ChecklistScreenProps & { item: ChecklistItem }): ReactElement {
  const navigation = useAppNavigation();
  const typeId = item.documentType.id;
  const queuedDocument = useQueuedDocument(enrolmentId, typeId);
  return (
    <ChecklistRow
      item={item}
      queuedDocument={queuedDocument}
      onPress={() => navigation.navigate('DocumentDetail', { enrolmentId, typeId })}
    />
  );
}

/** One enrolment's documents, for its learner or for an admin. */
export function ChecklistScreen({ enrolmentId }: ChecklistScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useSession().user.role === 'admin';
  const checklistQuery = useChecklist(enrolmentId);
  const checklist = checklistQuery.data;
  const typesAction = {
    label: t('documents.types.title'),
    onPress: () => navigation.navigate('DocumentTypes'),
  };
  return (
    <ListScreen
      title={t('documents.title')}
      header={
        checklist && (
          <>
            {isAdmin && (
              <ListRow
                isFlush
                leading={<Avatar name={checklist.summary.learnerName} />}
                title={checklist.summary.learnerName}
                subtitle={checklist.summary.cohortName}
              />
            )}
            <ComplianceCard items={checklist.items} />
          </>
        )
      }
      query={mapLoadable(checklistQuery, ({ items }) => items)}
      errorTitle={t('documents.loadError')}
      empty={{
        icon: 'file-document-outline',
        title: t('documents.emptyTitle'),
        message: t(isAdmin ? 'documents.types.emptyMessage' : 'documents.emptyMessage'),
        action: isAdmin ? typesAction : undefined,
      }}
      getKey={(item) => item.documentType.id}
      getSectionTitle={(item) => t(`documents.groups.${item.group}`)}
      renderRow={(item) => <LinkedRow enrolmentId={enrolmentId} item={item} />}
    />
  );
}
