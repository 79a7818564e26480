import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { SelectInput } from '@/components/form/SelectInput';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import type { CsvDelimiter } from '@/domain/exports/csv';
import { buildCohortsQuery } from '@/domain/programmes/queries';
import { CohortExports } from './CohortExports';
import { exportAuditLog } from './csv/exportAuditLog';
import { ExportButton } from './ExportButton';

export function ExportsScreen(): ReactElement {
  const { t } = useTranslation();
  const cohortsQuery = usePagedDocuments(buildCohortsQuery());
  const [delimiter, setDelimiter] = useState<CsvDelimiter>(',');
  return (
    <Screen title={t('exports.title')} onRefresh={cohortsQuery.refetch}>
      <SectionHeader title={t('exports.cohortSection')} />
      <QueryState query={cohortsQuery} errorTitle={t('exports.loadError')}>
        {(cohorts) => (
          <CohortExports cohorts={cohorts} paging={cohortsQuery} delimiter={delimiter} />
        )}
      </QueryState>
      <SectionHeader title={t('exports.providerSection')} />
      <RowGroup>
        <ExportButton
          variant="row"
          label={t('exports.auditCsv.label')}
          rowIcon="shield-check-outline"
          rowSubtitle={t('exports.auditCsv.description')}
          task={(context) => exportAuditLog({ ...context, delimiter })}
        />
      </RowGroup>
      <SelectInput<CsvDelimiter>
        label={t('exports.delimiter.label')}
        hint={t('exports.delimiter.hint')}
        options={[
          { value: ',', label: t('exports.delimiter.comma') },
          { value: ';', label: t('exports.delimiter.semicolon') },
        ]}
        value={delimiter}
        onChange={setDelimiter}
      />
      <Banner tone="info" icon="lock-outline" message={t('exports.privacyNote')} />
    </Screen>
  );
}
