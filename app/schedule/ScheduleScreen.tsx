import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolmentGate } from '@/app/home/EnrolmentGate';
import { Banner } from '@/components/Banner';
import { useSession } from '@/contexts/SessionContext';
import type { Enrolment } from '@/domain/enrolments/types';
import { SessionListScreen } from './SessionListScreen';
import { StaffSchedule } from './StaffSchedule';
import { useSchedule } from './useSchedule';

function LearnerSchedule({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation();
  const sessionsQuery = useSchedule({ cohortId: enrolment.cohortId });
  return (
    <SessionListScreen
      title={t('schedule.title')}
      query={sessionsQuery}
      errorTitle={t('schedule.loadError')}
      header={
        enrolment.status !== 'active' && (
          <Banner tone="warning" message={t('schedule.inactiveMessage')} />
        )
      }
      empty={{
        icon: 'calendar-blank-outline',
        title: t('schedule.emptyTitle'),
        message: t('schedule.emptyMessage'),
      }}
    />
  );
}

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  if (user.role === 'learner') {
    return (
      <EnrolmentGate title={t('schedule.title')} errorTitle={t('schedule.loadError')}>
        {(enrolment) => <LearnerSchedule enrolment={enrolment} />}
      </EnrolmentGate>
    );
  }
  return (
    <StaffSchedule
      title={t('schedule.title')}
      owner={{ facilitatorId: user.id }}
      errorTitle={t('schedule.loadError')}
      emptyMessage={t('schedule.emptyMessage')}
      getDetail={(session) => session.cohortName}
    />
  );
}
