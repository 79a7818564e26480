import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolmentGate } from '@/app/home/EnrolmentGate';
import { useOwnEnrolments } from '@/app/home/useEnrolments';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import type { Enrolment } from '@/domain/enrolments/types';
import { isRowEditable, type LogbookRow } from '@/domain/logbook/logbookRows';
import { LogEntryForm } from './LogEntryForm';
import { MissingEntryState } from './MissingEntryState';
import { useLogbookRow } from './useLogbookRows';

function ExistingEntryForm({
  enrolment,
  entryId,
}: {
  enrolment: Enrolment;
  entryId: string;
}): ReactElement {
  const { t } = useTranslation();
  const rowQuery = useLogbookRow(enrolment, entryId);
  const enrolments = useOwnEnrolments().data;
  // Sending locks the entry, which must not replace the form while it is closing.
  const [editedRow, setEditedRow] = useState<LogbookRow | null>(null);
  if (!editedRow && rowQuery.data && isRowEditable(rowQuery.data)) {
    setEditedRow(rowQuery.data);
  }

  if (editedRow) {
    const rowEnrolment = enrolments?.find(({ id }) => id === editedRow.enrolmentId);
    return <LogEntryForm enrolment={rowEnrolment ?? enrolment} row={editedRow} />;
  }
  const lockedState = (
    <EmptyState
      icon="lock-outline"
      tone="neutral"
      title={t('logbook.lockedTitle')}
      message={t('logbook.errors.entry_locked')}
    />
  );
  return (
    <Screen title={t('logbook.editTitle')}>
      <QueryState query={rowQuery} errorTitle={t('logbook.entryLoadError')}>
        {(row) => (row ? lockedState : <MissingEntryState />)}
      </QueryState>
    </Screen>
  );
}

export function LogEntryFormScreen({ route }: RouteProps<'LogEntryForm'>): ReactElement {
  const { t } = useTranslation();
  const { entryId } = route.params;
  return (
    <EnrolmentGate title={t('logbook.logHours')} errorTitle={t('logbook.loadError')}>
      {(enrolment) =>
        entryId ? (
          <ExistingEntryForm enrolment={enrolment} entryId={entryId} />
        ) : (
          <LogEntryForm enrolment={enrolment} />
        )
      }
    </EnrolmentGate>
  );
}
