import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnEnrolments } from '@/app/home/useEnrolments';
import { useSchedule } from '@/app/schedule/useSchedule';
import { useSessionFormatters } from '@/app/schedule/useSessionFormatters';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { getClockTime } from '@/domain/common/time';
import { planReminders } from '@/domain/notifications/planReminders';
import type { SessionOwner } from '@/domain/schedule/queries';
import type { Session } from '@/domain/schedule/types';
import { logFailure } from '@/services/common/logFailure';
import type { Reminder } from '@/services/push/PushService';
import { useMutedKinds } from './useMutedKinds';
import { usePushPermission } from './usePushPermission';

function ReminderScheduler({ sessions }: { sessions: Session[] }): null {
  const { t } = useTranslation();
  const { formatSessionTitle } = useSessionFormatters();
  const { clock, push } = useServices();
  const userId = useSession().user.id;
  const { permission } = usePushPermission();
  const isMuted = useMutedKinds().data?.includes('class_reminder');

  useEffect(() => {
    if (isMuted === undefined || permission !== 'granted') return;
    const reminders = planReminders(sessions, clock.getNow()).map(
      ({ session, deliverAt }): Reminder => ({
        deliverAt,
        message: {
          id: `session_${session.id}`,
          userId,
          title: formatSessionTitle(session),
          body: t('notifications.reminderBody', {
            time: getClockTime(session.start),
            venue: session.venue,
          }),
          target: { refCollection: 'sessions', refId: session.id, enrolmentId: null },
          notificationId: null,
        },
      }),
    );
    void logFailure('Scheduling reminders', push.replaceReminders(isMuted ? [] : reminders));
  }, [clock, formatSessionTitle, isMuted, permission, push, sessions, t, userId]);

  return null;
}

interface ScheduleLoaderProps {
  owners: SessionOwner[];
  loadedSessions: Session[];
}

/** Nests one OwnerScheduleLoader per owner, because a hook cannot be called in a loop. */
function ScheduleLoader({ owners, loadedSessions }: ScheduleLoaderProps): ReactElement {
  const [owner, ...otherOwners] = owners;
  if (!owner) return <ReminderScheduler sessions={loadedSessions} />;
  return <OwnerScheduleLoader owner={owner} owners={otherOwners} loadedSessions={loadedSessions} />;
}

function OwnerScheduleLoader({
  owner,
  owners,
  loadedSessions,
}: ScheduleLoaderProps & { owner: SessionOwner }): ReactElement | null {
  const sessions = useSchedule(owner).data;
  return sessions ? (
    <ScheduleLoader owners={owners} loadedSessions={[...loadedSessions, ...sessions]} />
  ) : null;
}

function LearnerReminders(): ReactElement | null {
  const enrolments = useOwnEnrolments().data;
  if (!enrolments) return null;
  const owners = enrolments
    .filter(({ status }) => status === 'active')
    .map(({ cohortId }) => ({ cohortId }));
  return <ScheduleLoader owners={owners} loadedSessions={[]} />;
}

/**
 * Keeps the phone's reminders in step with the user's schedules, and leaves them unchanged until
 * those have loaded. Loading them also caches the Schedule screen. Renders nothing.
 */
export function ClassReminders(): ReactElement | null {
  const { id, role } = useSession().user;
  if (role === 'learner') return <LearnerReminders />;
  return role === 'facilitator' ? (
    <ScheduleLoader owners={[{ facilitatorId: id }]} loadedSessions={[]} />
  ) : null;
}
