import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnEnrolments } from '@/app/home/useEnrolments';
import { useDocuments } from '@/contexts/data/useDocuments';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useNow';
import { getClockTime } from '@/domain/common/time';
import {
  buildFacilitatorReminderSessionsQuery,
  buildLearnerReminderSessionsQuery,
} from '@/domain/notifications/queries';
import { getReminderTime } from '@/domain/notifications/reminders';
import type { Session } from '@/domain/schedule/types';
import type { PushMessage } from '@/services/push/PushService';
import { useMutedKinds } from './useMutedKinds';
import { usePushPermission } from './usePushPermission';

/** Leaves the scheduled reminders as they are while sessions or the preferences are unknown. */
function useScheduledReminders(sessions: Session[] | undefined): void {
  const { t } = useTranslation();
  const { clock, push } = useServices();
  const userId = useSession().user.id;
  const { permission } = usePushPermission();
  const isMuted = useMutedKinds().data?.includes('class_reminder');

  useEffect(() => {
    if (!sessions || isMuted === undefined || permission !== 'granted') return;
    const reminders = sessions.flatMap((session) => {
      const deliverAt = getReminderTime(session, clock.getNow());
      const message: PushMessage = {
        id: `session_${session.id}`,
        userId,
        title: session.title,
        body: t('notifications.reminderBody', {
          time: getClockTime(session.start),
          venue: session.venue,
        }),
        target: { refCollection: 'sessions', refId: session.id, enrolmentId: null },
        notificationId: null,
      };
      return deliverAt && !isMuted ? [{ message, deliverAt }] : [];
    });
    void push.replaceReminders(reminders);
  }, [clock, isMuted, permission, push, sessions, t, userId]);
}

function LearnerReminders(): null {
  const today = useToday();
  const cohortIds = useOwnEnrolments()
    .data?.filter(({ status }) => status === 'active')
    .map(({ cohortId }) => cohortId);
  const query = cohortIds?.length ? buildLearnerReminderSessionsQuery(cohortIds, today) : null;
  const { data: sessions } = useDocuments(query, { isLive: true, cacheKey: 'reminders' });
  useScheduledReminders(cohortIds?.length === 0 ? [] : sessions);
  return null;
}

function FacilitatorReminders(): null {
  const query = buildFacilitatorReminderSessionsQuery(useSession().user.id, useToday());
  const { data: sessions } = useDocuments(query, { isLive: true, cacheKey: 'reminders' });
  useScheduledReminders(sessions);
  return null;
}

/** Keeps the phone's scheduled reminders equal to the user's next sessions. Renders nothing. */
export function ClassReminders(): ReactElement | null {
  const { role } = useSession().user;
  if (role === 'learner') return <LearnerReminders />;
  return role === 'facilitator' ? <FacilitatorReminders /> : null;
}
