import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PortfolioExportButton } from '@/app/exports/PortfolioExportButton';
import { EnrolmentGate } from '@/app/home/EnrolmentGate';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import type { Action } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { FloatingButton } from '@/components/FloatingButton';
import { ListScreen } from '@/components/ListScreen';
import type { Enrolment } from '@/domain/enrolments/types';
import { describeTaskCoverage } from './describeTaskCoverage';
import { PortfolioRowCard } from './PortfolioRowCard';
import {
  countRows,
  listModuleTasks,
  PORTFOLIO_FILTERS,
  type Portfolio,
  type PortfolioFilter,
} from './portfolioRows';
import { UnsentEvidenceCard } from './UnsentEvidenceCard';
import { usePortfolio } from './usePortfolio';
import { usePortfolioRows } from './usePortfolioRows';

export function PortfolioScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EnrolmentGate title={t('portfolio.title')} errorTitle={t('portfolio.loadError')}>
      {(enrolment) => <EvidenceList enrolment={enrolment} />}
    </EnrolmentGate>
  );
}

function EvidenceList({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<PortfolioFilter>('all');
  const { portfolioQuery, unsentEvidence } = usePortfolio(enrolment);
  const portfolio = portfolioQuery.data;
  const rowsQuery = usePortfolioRows(enrolment, portfolioQuery, filter);
  const isEmpty = filter === 'all' && rowsQuery.data?.length === 0;
  const captureAction = {
    label: t('portfolio.capture'),
    icon: 'camera',
    onPress: () => navigation.navigate('EvidenceForm', {}),
  } satisfies Action;

  return (
    <ListScreen
      title={t('portfolio.title')}
      actions={<PortfolioExportButton enrolment={enrolment} />}
      floatingButton={!isEmpty && <FloatingButton {...captureAction} />}
      layout="cards"
      header={
        <>
          {portfolio && (
            <PortfolioFilters portfolio={portfolio} value={filter} onChange={setFilter} />
          )}
          {filter === 'all' &&
            !rowsQuery.data &&
            unsentEvidence.map((unsent) => (
              <UnsentEvidenceCard key={unsent.draft.id} {...unsent} />
            ))}
        </>
      }
      query={rowsQuery}
      errorTitle={t('portfolio.loadError')}
      empty={{
        icon: 'camera-outline',
        title: t(`portfolio.empty.${filter}.title`),
        message: t(`portfolio.empty.${filter}.message`),
        action: isEmpty ? captureAction : undefined,
      }}
      getKey={(row) => row.key}
      getSectionTitle={(row) => row.moduleLabel || t('portfolio.noModule')}
      getSectionDetail={([row]) =>
        portfolio && describeTaskCoverage(listModuleTasks(portfolio, row.moduleId), t)
      }
      renderRow={(row) => <PortfolioRowCard row={row} />}
    />
  );
}

interface PortfolioFiltersProps {
  portfolio: Portfolio;
  value: PortfolioFilter;
  onChange: (filter: PortfolioFilter) => void;
}

function PortfolioFilters({ portfolio, value, onChange }: PortfolioFiltersProps): ReactElement {
  const { t } = useTranslation();
  const options = PORTFOLIO_FILTERS.flatMap((filter) => {
    const rowCount = countRows(portfolio, filter);
    const isOffered = rowCount > 0 || filter === 'all' || filter === value;
    return isOffered
      ? [{ value: filter, label: `${t(`portfolio.filters.${filter}`)} ${rowCount}` }]
      : [];
  });
  return <FilterChips options={options} value={value} onChange={onChange} />;
}
