import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { NotificationBell } from '@/app/notifications/NotificationBell';
import { SchedulePrefetch } from '@/app/schedule/SchedulePrefetch';
import { SessionRow } from '@/app/schedule/SessionRow';
import { useSessionFormatters } from '@/app/schedule/useSessionFormatters';
import { SyncStatusBanner } from '@/app/sync/SyncStatusBanner';
import { Banner } from '@/components/Banner';
import { HeroCard } from '@/components/HeroCard';
import { ListScreen } from '@/components/ListScreen';
import { mapLoadable } from '@/contexts/data/loadables';
import { useQueuedCommands } from '@/contexts/data/useSyncQueue';
import { useSession } from '@/contexts/SessionContext';
import { useNow } from '@/contexts/useNow';
import { selectSessionToMark, selectTodaySessions } from '@/domain/attendance/selectTodaySessions';
import { getCalendarDate } from '@/domain/common/time';
import { PREFETCH_DAY_COUNT } from '@/domain/schedule/queries';
import type { Session } from '@/domain/schedule/types';
import { useFacilitatorSessions } from './useFacilitatorSessions';
import { useRegisterPrefetch } from './useRegisterPrefetch';

function TakeRegisterCard({
  sessions,
  now,
}: {
  sessions: Session[];
  now: Date;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatSessionTitle, formatSessionTimes } = useSessionFormatters();
  const queuedSessionIds = useQueuedCommands('submitRegister').map((item) => item.entityId);
  const session = selectSessionToMark(
    sessions.filter(({ id }) => !queuedSessionIds.includes(id)),
    now,
  );
  if (!session) {
    return null;
  }
  return (
    <HeroCard
      overline={t('schedule.detail.takeRegister')}
      title={formatSessionTitle(session)}
      subtitle={`${formatSessionTimes(session)} · ${session.venue}`}
      onPress={() => navigation.navigate('Register', { sessionId: session.id })}
    />
  );
}

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatSessionDay } = useSessionFormatters();
  const { user } = useSession();
  const now = useNow();
  const today = getCalendarDate(now);
  const sessionsQuery = useFacilitatorSessions(today);
  const todayQuery = mapLoadable(sessionsQuery, (sessions) => selectTodaySessions(sessions, today));
  const isPrefetched = useRegisterPrefetch(sessionsQuery.data ?? []);

  return (
    <ListScreen
      title={t('attendance.today.title')}
      actions={<NotificationBell />}
      header={
        <>
          <SchedulePrefetch owner={{ facilitatorId: user.id }} />
          <SyncStatusBanner />
          <TakeRegisterCard sessions={todayQuery.data ?? []} now={now} />
          {isPrefetched && !sessionsQuery.error && (
            <Banner
              tone="success"
              icon="cloud-check-outline"
              message={t('attendance.today.offlineReady', { dayCount: PREFETCH_DAY_COUNT })}
            />
          )}
        </>
      }
      query={todayQuery}
      errorTitle={t('attendance.today.loadError')}
      empty={{
        icon: 'clipboard-check-outline',
        title: t('attendance.today.emptyTitle'),
        message: t('attendance.today.emptyMessage'),
        action: {
          label: t('attendance.today.openSchedule'),
          onPress: () => navigation.navigate('Schedule'),
        },
      }}
      getKey={(session) => session.id}
      getSectionTitle={(session) =>
        getCalendarDate(session.start) === today
          ? t('attendance.today.todaySection')
          : formatSessionDay(session, now)
      }
      getSectionDetail={([session]) =>
        getCalendarDate(session.start) < today ? t('attendance.today.overdue') : undefined
      }
      renderRow={(session) => (
        <SessionRow
          session={session}
          today={today}
          detail={session.cohortName}
          onPress={() =>
            navigation.navigate(session.cancelled ? 'SessionDetail' : 'Register', {
              sessionId: session.id,
            })
          }
        />
      )}
    />
  );
}
