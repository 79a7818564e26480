import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolmentGate } from '@/app/home/EnrolmentGate';
import { goBackIfFocused } from '@/app/navigation/goBackIfFocused';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import type { Enrolment } from '@/domain/enrolments/types';
import { isRowEditable, type LogbookRow } from '@/domain/logbook/logbookRows';
import { LogEntryDetails } from './LogEntryDetails';
import { MissingEntryState } from './MissingEntryState';
import { useDeleteLogEntry } from './useDeleteLogEntry';
import { useLogbookRow } from './useLogbookRows';
import { useWorkplaceModuleOptions } from './useWorkplaceModuleOptions';

function EditButtons({ row }: { row: LogbookRow }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deleteRow, isDeleting } = useDeleteLogEntry(() => goBackIfFocused(navigation));
  return (
    <Row>
      <Button
        flex={1}
        variant="secondary"
        label={t('common.delete')}
        isLoading={isDeleting}
        onPress={() => deleteRow(row)}
      />
      <Button
        flex={2}
        label={t('common.edit')}
        onPress={() => navigation.navigate('LogEntryForm', { entryId: row.id })}
      />
    </Row>
  );
}

/** A draft or queued entry holds only ids, so its names come from the enrolment and the modules. */
function LocalEntryDetails({
  enrolment,
  row,
}: {
  enrolment: Enrolment;
  row: LogbookRow;
}): ReactElement {
  const moduleOption = useWorkplaceModuleOptions(enrolment.programmeId).find(
    ({ value }) => value === row.moduleId,
  );
  const mentor = enrolment.mentors.find(({ id }) => id === row.mentorId);
  return (
    <LogEntryDetails row={row} mentorName={mentor?.fullName} moduleTitle={moduleOption?.label} />
  );
}

function LogEntryDetail({
  enrolment,
  entryId,
}: {
  enrolment: Enrolment;
  entryId: string;
}): ReactElement {
  const { t } = useTranslation();
  const rowQuery = useLogbookRow(enrolment, entryId);

  function renderRow(row: LogbookRow | null): ReactElement {
    if (!row) {
      return <MissingEntryState />;
    }
    if (row.status !== row.storedEntry?.status) {
      return <LocalEntryDetails enrolment={enrolment} row={row} />;
    }
    const { mentorName, moduleTitle } = row.storedEntry;
    return <LogEntryDetails row={row} mentorName={mentorName} moduleTitle={moduleTitle} />;
  }

  return (
    <Screen
      title={t('logbook.entryTitle')}
      footer={rowQuery.data && isRowEditable(rowQuery.data) && <EditButtons row={rowQuery.data} />}
    >
      <QueryState query={rowQuery} errorTitle={t('logbook.entryLoadError')}>
        {renderRow}
      </QueryState>
    </Screen>
  );
}

export function LogEntryDetailScreen({ route }: RouteProps<'LogEntryDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EnrolmentGate title={t('logbook.entryTitle')} errorTitle={t('logbook.entryLoadError')}>
      {(enrolment) => <LogEntryDetail enrolment={enrolment} entryId={route.params.entryId} />}
    </EnrolmentGate>
  );
}
