import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { useSession } from '@/contexts/SessionContext';
import { isRegisterOpen } from '@/domain/attendance/registerStatus';
import type { CalendarDate } from '@/domain/common/time';
import type { Session } from '@/domain/schedule/types';
import { SessionStatusChip } from './SessionStatusChip';
import { SessionTypeTile } from './SessionTypeTile';
import { useSessionFormatters } from './useSessionFormatters';

interface SessionRowProps {
  session: Session;
  today: CalendarDate;
  /** Shown under the venue, such as the cohort's name. */
  detail?: string;
  onPress: () => void;
}

export function SessionRow({ session, today, detail, onPress }: SessionRowProps): ReactElement {
  const { formatSessionTitle, formatSessionTimes } = useSessionFormatters();
  const isStaff = useSession().user.role !== 'learner';
  const hasStatus = session.cancelled || (isStaff && isRegisterOpen(session, today));
  return (
    <ListRow
      leading={<SessionTypeTile session={session} />}
      overline={formatSessionTimes(session)}
      title={formatSessionTitle(session)}
      titleColor={session.cancelled ? 'textSecondary' : undefined}
      subtitle={detail ? `${session.venue}\n${detail}` : session.venue}
      onPress={onPress}
    >
      {hasStatus && <SessionStatusChip session={session} />}
    </ListRow>
  );
}
