import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useErrorMessage } from '@/components/useErrorMessage';
import type { RowError } from '@/domain/import/types';

export function ProblemRow({ error }: { error: RowError }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <ListRow
      leading={<IconTile icon="alert-circle-outline" tone="error" />}
      title={t('import.row', { rowNumber: error.rowNumber })}
      subtitle={getErrorMessage(error)}
    />
  );
}
