import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Skeleton } from '@/components/Skeleton';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useNow } from '@/contexts/useNow';
import { getClockTime, type Timestamp } from '@/domain/common/time';
import type { Enrolment } from '@/domain/enrolments/types';
import { buildNextSessionsQuery, NEXT_SESSION_COUNT } from '@/domain/schedule/queries';
import { SchedulePrefetch } from './SchedulePrefetch';
import { SessionTypeTile } from './SessionTypeTile';
import { useSessionFormatters } from './useSessionFormatters';

function getHourStart(now: Date): Timestamp {
  const hourStart = new Date(now);
  hourStart.setUTCMinutes(0, 0, 0);
  return hourStart.toISOString();
}

/** Renders nothing for an enrolment that is not active, because its learner is on no roster. */
export function NextSessionCard({ enrolment }: { enrolment: Enrolment }): ReactElement | null {
  const { status, cohortId } = enrolment;
  if (status !== 'active') {
    return null;
  }
  return (
    <>
      <CohortNextSessionCard cohortId={cohortId} />
      <SchedulePrefetch owner={{ cohortId }} />
    </>
  );
}

function CohortNextSessionCard({ cohortId }: { cohortId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatSessionDay, formatSessionTitle } = useSessionFormatters();
  const now = useNow();
  // A filter on the exact time would restart the listener every minute.
  const {
    data: sessions,
    error,
    refetch,
  } = useDocuments(buildNextSessionsQuery(cohortId, getHourStart(now)), {
    isLive: true,
    cacheKey: `next/${cohortId}`,
  });
  const session = sessions?.find(({ end }) => end > now.toISOString());

  if (session) {
    const overline =
      session.start <= now.toISOString()
        ? t('schedule.next.inProgress', { time: getClockTime(session.end) })
        : t('schedule.next.upcoming', {
            day: formatSessionDay(session, now),
            time: getClockTime(session.start),
          });
    return (
      <Card onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}>
        <ListRow
          isFlush
          hasChevron
          leading={<SessionTypeTile session={session} />}
          overline={overline}
          title={formatSessionTitle(session)}
          subtitle={session.venue}
        />
      </Card>
    );
  }
  if (sessions) {
    // A full result whose sessions have all ended is out of date: later sessions may exist.
    const state = sessions.length === NEXT_SESSION_COUNT ? 'outdated' : 'none';
    return (
      <Card onPress={() => navigation.navigate('Schedule')}>
        <ListRow
          isFlush
          hasChevron
          leading={<IconTile icon="calendar-blank-outline" />}
          title={t(`schedule.next.${state}Title`)}
          subtitle={t(`schedule.next.${state}Message`)}
        />
      </Card>
    );
  }
  if (!error) {
    return <Skeleton rowCount={1} />;
  }
  return (
    <Card>
      <ListRow
        isFlush
        leading={<IconTile icon="cloud-off-outline" tone="neutral" />}
        title={t('schedule.next.loadError')}
        action={
          <IconButton
            icon="refresh"
            label={t('schedule.next.retry')}
            onPress={() => void refetch()}
          />
        }
      />
    </Card>
  );
}
