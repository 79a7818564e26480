import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LogEntryDetails } from '@/app/logbook/LogEntryDetails';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { createStoredRow } from '@/domain/logbook/logbookRows';
import { SignOffButtons } from './SignOffButtons';

export function SignOffEntryScreen({ route }: RouteProps<'SignOffEntry'>): ReactElement {
  const { t } = useTranslation();
  const entryQuery = useRequiredDocument('logEntries', route.params.entryId, { isLive: true });
  return (
    <Screen
      title={t('logbook.entryTitle')}
      footer={
        entryQuery.data?.status === 'pending' && <SignOffButtons entries={[entryQuery.data]} />
      }
    >
      <QueryState query={entryQuery} errorTitle={t('logbook.entryLoadError')}>
        {(entry) => (
          <LogEntryDetails
            row={createStoredRow(entry)}
            learnerName={entry.learnerName}
            mentorName={entry.mentorName}
            moduleTitle={entry.moduleTitle}
          />
        )}
      </QueryState>
    </Screen>
  );
}
