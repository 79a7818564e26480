import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { FilterChips } from '@/components/FilterChips';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useDocuments } from '@/contexts/data/useDocuments';
import { buildEvidenceVersionsQuery } from '@/domain/portfolio/queries';
import { DecisionCard } from './DecisionCard';
import { EvidenceContent } from './EvidenceContent';

export function EvidenceHistoryScreen({ route }: RouteProps<'EvidenceHistory'>): ReactElement {
  const { t } = useTranslation();
  const versionsQuery = useDocuments(buildEvidenceVersionsQuery(route.params));
  const [selectedVersion, setSelectedVersion] = useState(route.params.initialVersion);
  const evidence = versionsQuery.data?.find(({ version }) => version === selectedVersion);
  return (
    <Screen title={t('portfolio.history.title')} onRefresh={versionsQuery.refetch}>
      <QueryState query={versionsQuery} errorTitle={t('portfolio.history.loadError')}>
        {(versions) => (
          <FilterChips
            options={versions.map(({ version }) => ({
              value: version,
              label: t('portfolio.history.version', { version }),
            }))}
            value={selectedVersion}
            onChange={setSelectedVersion}
          />
        )}
      </QueryState>
      {evidence && (
        <Fragment key={evidence.id}>
          <DecisionCard evidence={evidence} />
          <EvidenceContent evidence={evidence} files={evidence.media} />
        </Fragment>
      )}
    </Screen>
  );
}
