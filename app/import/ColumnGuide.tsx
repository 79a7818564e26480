import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import type { ListKind } from './types';

const COLUMNS = {
  learners: [
    { name: 'name', isOptional: false },
    { name: 'email', isOptional: false },
    { name: 'identityNumber', isOptional: true },
    { name: 'startDate', isOptional: true },
  ],
  modules: [
    { name: 'code', isOptional: false },
    { name: 'title', isOptional: false },
    { name: 'credits', isOptional: false },
    { name: 'kind', isOptional: true },
  ],
} as const;

export function ColumnGuide({ listKind }: { listKind: ListKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('import.columnsTitle')} />
      <RowGroup>
        {COLUMNS[listKind].map(({ name, isOptional }) => (
          <ListRow
            key={name}
            title={t(`import.columns.${name}.heading`)}
            subtitle={t(`import.columns.${name}.hint`)}
            trailing={isOptional && <StatusChip tone="neutral" label={t('import.optional')} />}
          />
        ))}
      </RowGroup>
      <Text variant="secondary">{t('import.limits')}</Text>
    </>
  );
}
