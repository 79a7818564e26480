import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/Text';
import type { ImportPreview, PreviewRow, RowError } from '@/domain/import/types';
import { ImportStepper } from './ImportStepper';
import { ProblemRow } from './ProblemRow';
import type { ImportDefinition } from './types';

const ACTION_ORDER = ['create', 'enrol', 'skip'] as const;

interface PreviewStepProps<Fields> {
  definition: ImportDefinition<Fields>;
  preview: ImportPreview<Fields>;
  fileName: string;
  onRefresh(): Promise<unknown>;
  onChooseAgain(): void;
  onImport(rows: PreviewRow<Fields>[]): void;
}

export function PreviewStep<Fields>({
  definition: { listKind, describeRecord },
  preview: { rows, errors, ignoredHeadings },
  fileName,
  onRefresh,
  onChooseAgain,
  onImport,
}: PreviewStepProps<Fields>): ReactElement {
  const { t } = useTranslation();
  const importableRows = rows.filter(({ action }) => action !== 'skip');
  const listedRows: (RowError | PreviewRow<Fields>)[] = [
    ...errors,
    ...ACTION_ORDER.flatMap((action) => rows.filter((row) => row.action === action)),
  ];

  return (
    <ListScreen
      title={t(`import.${listKind}.title`)}
      query={{ data: listedRows, error: null, updatedAt: 0, refetch: onRefresh }}
      errorTitle={t('import.readError')}
      empty={{ icon: 'file-table-outline', title: fileName, message: t('import.errors.no_rows') }}
      header={
        <>
          <ImportStepper step="check" />
          <Text variant="secondary">{t(`import.${listKind}.previewHint`, { fileName })}</Text>
          <StatRow
            stats={[
              { label: t('import.counts.ready'), value: importableRows.length },
              { label: t('import.counts.skipped'), value: rows.length - importableRows.length },
              {
                label: t('import.counts.problems'),
                value: errors.length,
                color: errors.length > 0 ? 'error' : 'figure',
              },
            ]}
          />
          {ignoredHeadings.length > 0 && (
            <Banner
              tone="info"
              message={t('import.ignoredColumns', { headings: ignoredHeadings.join(', ') })}
            />
          )}
        </>
      }
      getKey={(row) => String(row.rowNumber)}
      getSectionTitle={(row) => t(`import.sections.${'action' in row ? row.action : 'problem'}`)}
      renderRow={(row) =>
        'action' in row ? (
          <ListRow
            {...describeRecord(row.record)}
            trailing={
              <Text variant="caption">{t('import.row', { rowNumber: row.rowNumber })}</Text>
            }
          />
        ) : (
          <ProblemRow error={row} />
        )
      }
      footer={
        importableRows.length > 0 ? (
          <Button
            label={t(`import.${listKind}.start`, { count: importableRows.length })}
            onPress={() => onImport(importableRows)}
          />
        ) : (
          <Button label={t('import.chooseAgain')} onPress={onChooseAgain} />
        )
      }
    />
  );
}
