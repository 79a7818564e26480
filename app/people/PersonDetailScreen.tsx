import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LearnerEnrolments } from '@/app/enrolments/LearnerEnrolments';
import { MentorWorkload } from '@/app/enrolments/MentorWorkload';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { combineLoadables } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { buildLearnerEnrolmentsQuery } from '@/domain/home/queries';
import { AccountActions } from './AccountActions';
import { PersonSummary } from './PersonSummary';

export function PersonDetailScreen({ route }: RouteProps<'PersonDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = route.params;
  const userQuery = useRequiredDocument('users', userId);
  const enrolmentsQuery = useDocuments(buildLearnerEnrolmentsQuery(userId));
  const personQuery = combineLoadables({ user: userQuery, enrolments: enrolmentsQuery });
  return (
    <Screen
      title={t('people.person')}
      actions={
        personQuery.data && (
          <IconButton
            icon="pencil-outline"
            label={t('people.editTitle')}
            onPress={() => navigation.navigate('EditPerson', { userId })}
          />
        )
      }
      onRefresh={personQuery.refetch}
    >
      <QueryState query={personQuery} errorTitle={t('people.personLoadError')}>
        {({ user, enrolments }) => (
          <>
            <PersonSummary user={user} />
            <LearnerEnrolments user={user} enrolments={enrolments} />
            {user.role === 'mentor' && <MentorWorkload mentorId={userId} />}
            <AccountActions user={user} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
