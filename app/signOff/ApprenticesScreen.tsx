import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { useFormatters } from '@/components/useFormatters';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useSession } from '@/contexts/SessionContext';
import { buildMentorshipsQuery } from '@/domain/signOff/queries';

export function ApprenticesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const mentorshipsQuery = usePagedDocuments(buildMentorshipsQuery(user.id));
  return (
    <ListScreen
      title={t('signOff.apprenticesTitle')}
      query={mentorshipsQuery}
      errorTitle={t('signOff.apprenticesLoadError')}
      empty={{
        icon: 'account-multiple-outline',
        title: t('signOff.apprenticesEmptyTitle'),
        message: t('signOff.apprenticesEmptyMessage'),
      }}
      getKey={(mentorship) => mentorship.id}
      renderRow={({ enrolmentId, learnerId, learnerName, approvedMinutes }) => (
        <ListRow
          leading={<Avatar name={learnerName} />}
          title={learnerName}
          subtitle={t('signOff.signedByYou', { duration: formatDuration(approvedMinutes) })}
          onPress={() =>
            navigation.navigate('ApprenticeHours', { enrolmentId, learnerId, learnerName })
          }
        />
      )}
    />
  );
}
