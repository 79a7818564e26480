import type { ReactElement } from 'react';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { ListScreen } from '@/components/ListScreen';
import type { QueryListProps } from '@/components/QueryList';
import type { ScreenProps } from '@/components/Screen';
import { useNow } from '@/contexts/useNow';
import { getCalendarDate } from '@/domain/common/time';
import type { Session } from '@/domain/schedule/types';
import { SessionRow } from './SessionRow';
import { useSessionFormatters } from './useSessionFormatters';

export interface SessionListScreenProps
  extends
    Pick<QueryListProps<Session>, 'query' | 'errorTitle' | 'empty' | 'header'>,
    Pick<ScreenProps, 'title' | 'floatingButton'> {
  getDetail?: (session: Session) => string;
}

/** Sessions grouped by day. A row opens its session. */
export function SessionListScreen({
  getDetail,
  ...screenProps
}: SessionListScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatSessionDay } = useSessionFormatters();
  const now = useNow();
  return (
    <ListScreen
      {...screenProps}
      getKey={(session) => session.id}
      getSectionTitle={(session) => formatSessionDay(session, now)}
      renderRow={(session) => (
        <SessionRow
          session={session}
          today={getCalendarDate(now)}
          detail={getDetail?.(session)}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        />
      )}
    />
  );
}
