import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { describeChainBreak } from './describeEvent';
import { EventDetails } from './EventDetails';
import { EventFingerprint } from './EventFingerprint';
import { EventSummary } from './EventSummary';
import { useAuditEvent } from './useAuditEvents';

export function AuditEventScreen({ route }: RouteProps<'AuditEvent'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, chainBreak } = route.params;
  const eventQuery = useAuditEvent(eventId);
  return (
    <Screen title={t('audit.event.title')} onRefresh={eventQuery.refetch}>
      {chainBreak && <Banner tone="error" {...describeChainBreak(t, chainBreak)} />}
      <QueryState query={eventQuery} errorTitle={t('audit.event.loadError')}>
        {({ event, isIntact }) => (
          <>
            <EventSummary event={event} />
            <EventDetails details={event.payload.details} />
            <EventFingerprint event={event} isIntact={isIntact} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
