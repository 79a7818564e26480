import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationBell } from '@/app/notifications/NotificationBell';
import { ListScreen } from '@/components/ListScreen';
import { mapLoadable } from '@/contexts/data/loadables';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useSession } from '@/contexts/SessionContext';
import { groupBy } from '@/domain/common/arrays';
import { buildPendingEntriesQuery } from '@/domain/signOff/queries';
import { PendingEntriesCard } from './PendingEntriesCard';

export function SignOffScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const entriesQuery = usePagedDocuments(buildPendingEntriesQuery(user.id), { isLive: true });
  const groupsQuery = mapLoadable(entriesQuery, (entries) => [
    ...groupBy(entries, (entry) => entry.learnerId).values(),
  ]);
  return (
    <ListScreen
      title={t('signOff.title')}
      actions={<NotificationBell />}
      query={groupsQuery}
      errorTitle={t('signOff.loadError')}
      empty={{
        icon: 'check-all',
        tone: 'success',
        title: t('signOff.emptyTitle'),
        message: t('signOff.emptyMessage'),
      }}
      layout="cards"
      getKey={([entry]) => entry.learnerId}
      // The key keeps one learner's selection out of a recycled card.
      renderRow={(entries) => <PendingEntriesCard key={entries[0].learnerId} entries={entries} />}
    />
  );
}
