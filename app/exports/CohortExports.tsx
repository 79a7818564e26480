import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { EmptyState } from '@/components/EmptyState';
import { SelectInput } from '@/components/form/SelectInput';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { Paging } from '@/components/Loadable';
import { RowGroup } from '@/components/RowGroup';
import type { CsvDelimiter } from '@/domain/exports/csv';
import type { Cohort } from '@/domain/programmes/types';
import { exportCohortAttendance } from './csv/exportCohortAttendance';
import { exportCohortHours } from './csv/exportCohortHours';
import { exportCohortProgress } from './csv/exportCohortProgress';
import { ExportButton } from './ExportButton';

const CSV_EXPORTS = [
  { name: 'progressCsv', icon: 'chart-line', exportCohort: exportCohortProgress },
  { name: 'attendanceCsv', icon: 'calendar-check-outline', exportCohort: exportCohortAttendance },
  { name: 'hoursCsv', icon: 'clock-outline', exportCohort: exportCohortHours },
] as const;

interface CohortExportsProps {
  cohorts: Cohort[];
  paging: Paging;
  delimiter: CsvDelimiter;
}

export function CohortExports({ cohorts, paging, delimiter }: CohortExportsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [selectedCohortId, setSelectedCohortId] = useState<string>();
  const cohort = cohorts.find(({ id }) => id === selectedCohortId) ?? cohorts[0];
  if (!cohort) {
    return (
      <EmptyState
        icon="account-multiple-outline"
        title={t('exports.noCohortsTitle')}
        message={t('exports.noCohortsMessage')}
      />
    );
  }
  return (
    <>
      <SelectInput
        label={t('exports.cohort')}
        options={cohorts.map(({ id, name, programmeTitle }) => ({
          value: id,
          label: `${name} · ${programmeTitle}`,
        }))}
        paging={paging}
        value={cohort.id}
        onChange={setSelectedCohortId}
      />
      <RowGroup>
        {CSV_EXPORTS.map(({ name, icon, exportCohort }) => (
          <ExportButton
            key={name}
            variant="row"
            label={t(`exports.${name}.label`)}
            rowIcon={icon}
            rowSubtitle={t(`exports.${name}.description`)}
            task={(context) => exportCohort(cohort, { ...context, delimiter })}
          />
        ))}
        <ListRow
          leading={<IconTile icon="clipboard-check-outline" />}
          title={t('exports.register.title')}
          subtitle={t('exports.register.description')}
          onPress={() =>
            navigation.navigate('RegisterExport', { cohortId: cohort.id, cohortName: cohort.name })
          }
        />
      </RowGroup>
    </>
  );
}
