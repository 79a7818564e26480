import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { FloatingButton } from '@/components/FloatingButton';
import { useDocument } from '@/contexts/data/useDocument';
import { CohortHeading } from './CohortHeading';
import { StaffSchedule } from './StaffSchedule';

export function CohortSessionsScreen({ route }: RouteProps<'CohortSessions'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { cohortId } = route.params;
  const cohort = useDocument('cohorts', cohortId).data;
  return (
    <StaffSchedule
      title={t('schedule.cohort.title')}
      owner={{ cohortId }}
      header={cohort && <CohortHeading cohort={cohort} />}
      errorTitle={t('schedule.cohort.loadError')}
      emptyMessage={t('schedule.cohort.emptyMessage')}
      getDetail={(session) => session.facilitatorName}
      floatingButton={
        <FloatingButton
          icon="plus"
          label={t('schedule.cohort.add')}
          onPress={() => navigation.navigate('NewSession', { cohortId })}
        />
      }
    />
  );
}
