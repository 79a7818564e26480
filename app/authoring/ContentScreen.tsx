import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { SelectInput } from '@/components/form/SelectInput';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { buildProgrammesQuery } from '@/domain/programmes/queries';
import { ModuleListScreen } from './ModuleListScreen';

export function ContentScreen(): ReactElement {
  const { t } = useTranslation();
  const programmesQuery = usePagedDocuments(buildProgrammesQuery({ archived: false }));
  const [selectedId, setSelectedId] = useState<string>();
  const programmes = programmesQuery.data ?? [];
  const programme = programmes.find(({ id }) => id === selectedId) ?? programmes[0];
  if (!programme) {
    return (
      <Screen title={t('common.tabs.content')} onRefresh={programmesQuery.refetch}>
        <QueryState query={programmesQuery} errorTitle={t('authoring.loadError')}>
          {() => (
            <EmptyState
              icon="school-outline"
              title={t('authoring.noProgrammesTitle')}
              message={t('authoring.noProgrammesMessage')}
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  return (
    <ModuleListScreen
      title={t('common.tabs.content')}
      programmeId={programme.id}
      header={
        <SelectInput
          label={t('authoring.programme')}
          options={programmes.map(({ id, title }) => ({ value: id, label: title }))}
          paging={programmesQuery}
          value={programme.id}
          onChange={setSelectedId}
        />
      }
    />
  );
}
