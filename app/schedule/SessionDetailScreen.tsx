import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttendanceStats } from '@/app/attendance/AttendanceStats';
import { useQueuedRegister } from '@/app/attendance/useQueuedRegister';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { DetailRow } from '@/components/DetailRow';
import { HeroCard } from '@/components/HeroCard';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useFormatters } from '@/components/useFormatters';
import { useSession } from '@/contexts/SessionContext';
import { useNow, useToday } from '@/contexts/useNow';
import { isRegisterDue, isRegisterOpen, isRegisterTaken } from '@/domain/attendance/registerStatus';
import { getMinuteOfDay } from '@/domain/common/time';
import { getSessionTimes } from '@/domain/schedule/sessionDetails';
import type { Session } from '@/domain/schedule/types';
import { SessionAdminActions } from './SessionAdminActions';
import { SessionBanner } from './SessionBanner';
import { useSessionDocument } from './useSessionDocument';
import { useSessionFormatters } from './useSessionFormatters';

function SessionSummary({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatWeekday } = useFormatters();
  const { formatSessionDay, formatSessionTimes } = useSessionFormatters();
  const now = useNow();
  const { date, startTime, endTime } = getSessionTimes(session);
  return (
    <>
      <HeroCard
        overline={t(`schedule.types.${session.type}`)}
        title={session.title}
        subtitle={`${formatSessionDay(session, now)} · ${formatSessionTimes(session)}`}
      />
      <RowGroup>
        <DetailRow
          label={t('schedule.fields.date')}
          value={`${formatWeekday(date, 'long')} ${formatDate(date)}`}
        />
        <DetailRow
          label={t('schedule.detail.duration')}
          value={formatDuration(getMinuteOfDay(endTime) - getMinuteOfDay(startTime))}
        />
        <DetailRow label={t('schedule.fields.venue')} value={session.venue} />
        <DetailRow label={t('schedule.fields.facilitator')} value={session.facilitatorName} />
        {session.moduleTitle !== null && (
          <DetailRow label={t('schedule.fields.module')} value={session.moduleTitle} />
        )}
        <DetailRow label={t('schedule.detail.cohort')} value={session.cohortName} />
        {session.seriesId !== null && (
          <DetailRow label={t('schedule.detail.repeats')} value={t('schedule.detail.weekly')} />
        )}
      </RowGroup>
    </>
  );
}

function RegisterButton({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { syncStatus } = useQueuedRegister(session.id);
  const isDue = user.id === session.facilitatorId && isRegisterDue(session) && !syncStatus;
  return (
    <Button
      icon="clipboard-check-outline"
      label={t(isDue ? 'schedule.detail.takeRegister' : 'schedule.detail.viewRegister')}
      onPress={() => navigation.navigate('Register', { sessionId: session.id })}
    />
  );
}

export function SessionDetailScreen({ route }: RouteProps<'SessionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useSession().user;
  const today = useToday();
  const sessionQuery = useSessionDocument(route.params.sessionId);
  const isStaff = role !== 'learner';

  function canOpenRegister(session: Session): boolean {
    return role === 'facilitator'
      ? isRegisterOpen(session, today)
      : isStaff && isRegisterTaken(session);
  }

  return (
    <Screen
      title={t('schedule.detail.title')}
      onRefresh={sessionQuery.refetch}
      footer={
        sessionQuery.data &&
        canOpenRegister(sessionQuery.data) && <RegisterButton session={sessionQuery.data} />
      }
    >
      <QueryState query={sessionQuery} errorTitle={t('schedule.detail.loadError')}>
        {(session) => (
          <>
            <SessionBanner session={session} />
            <SessionSummary session={session} />
            {isStaff && isRegisterTaken(session) && <AttendanceStats counts={session.attendance} />}
            {role === 'admin' && !session.cancelled && <SessionAdminActions session={session} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
