import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutstandingDocumentsCard } from '@/app/documents/OutstandingDocumentsCard';
import { useLogbookPrefetch } from '@/app/logbook/useLogbookPrefetch';
import { NotificationBell } from '@/app/notifications/NotificationBell';
import { NextSessionCard } from '@/app/schedule/NextSessionCard';
import { SyncStatusBanner } from '@/app/sync/SyncStatusBanner';
import { Banner } from '@/components/Banner';
import { HeroScreen } from '@/components/HeroScreen';
import { QueryState } from '@/components/QueryState';
import { SectionHeader } from '@/components/SectionHeader';
import { useSession } from '@/contexts/SessionContext';
import { useNow } from '@/contexts/useNow';
import { getClockTime, type ClockTime } from '@/domain/common/time';
import type { Enrolment } from '@/domain/enrolments/types';
import { NoEnrolmentState } from './NoEnrolmentState';
import { ProgressTiles } from './ProgressTiles';
import { QuickActions } from './QuickActions';
import { useCurrentEnrolment, useOwnEnrolments } from './useEnrolments';

function getDayPeriod(time: ClockTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '18:00' ? 'afternoon' : 'evening';
}

function EnrolmentOverview({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation();
  const enrolmentCount = useOwnEnrolments().data?.length ?? 0;
  useLogbookPrefetch(enrolment);
  return (
    <>
      {enrolment.status !== 'active' && (
        <Banner
          tone={enrolment.status === 'completed' ? 'success' : 'warning'}
          message={t(`home.enrolmentStatuses.${enrolment.status}`)}
        />
      )}
      <SectionHeader
        title={t('home.progress')}
        detail={enrolmentCount > 1 ? enrolment.programmeTitle : undefined}
      />
      <ProgressTiles enrolment={enrolment} />
      <OutstandingDocumentsCard enrolment={enrolment} />
      <SectionHeader title={t('home.quickActions')} />
      <QuickActions />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, session } = useSession();
  const enrolmentQuery = useCurrentEnrolment();
  const greeting = t(`home.greetings.${getDayPeriod(getClockTime(useNow()))}`);
  const [firstName] = user.fullName.split(' ');
  return (
    <HeroScreen
      title={`${greeting}\n${firstName}`}
      actions={<NotificationBell />}
      hero={enrolmentQuery.data && <NextSessionCard enrolment={enrolmentQuery.data} />}
      onRefresh={() => session.synchronize()}
    >
      <SyncStatusBanner />
      <QueryState query={enrolmentQuery} errorTitle={t('home.loadError')} hasStaleBanner={false}>
        {(enrolment) =>
          enrolment ? <EnrolmentOverview enrolment={enrolment} /> : <NoEnrolmentState />
        }
      </QueryState>
    </HeroScreen>
  );
}
