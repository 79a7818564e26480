import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { NotificationBell } from '@/app/notifications/NotificationBell';
import { HeroScreen } from '@/components/HeroScreen';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { StatRow } from '@/components/StatRow';
import { hasPendingWork, PendingWorkList } from './PendingWorkList';
import { isSetupComplete, SetupGuide } from './SetupGuide';
import { useCountFormatter } from './useCountFormatter';
import { useOverview } from './useOverview';

const TOTAL_NAMES = ['learners', 'staff', 'programmes'] as const;

const LINKS = [
  { name: 'documentTypes', routeName: 'DocumentTypes', icon: 'file-cog-outline' },
  { name: 'exports', routeName: 'Exports', icon: 'export-variant' },
  { name: 'provider', routeName: 'EditProvider', icon: 'office-building-outline' },
] as const;

function ManagementLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title={t('overview.manage')} />
      <RowGroup>
        {LINKS.map(({ name, routeName, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone="figure" />}
            title={t(`overview.links.${name}.title`)}
            subtitle={t(`overview.links.${name}.subtitle`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const formatCount = useCountFormatter();
  const overviewQuery = useOverview();
  const overview = overviewQuery.data;
  return (
    <HeroScreen
      title={overview?.provider.name ?? t('common.tabs.overview')}
      actions={<NotificationBell />}
      hero={
        overview && (
          <StatRow
            stats={TOTAL_NAMES.map((name) => ({
              label: t(`overview.totals.${name}`, { count: overview.totals[name] }),
              value: formatCount(overview.totals[name]),
            }))}
          />
        )
      }
      onRefresh={overviewQuery.refetch}
    >
      <QueryState query={overviewQuery} errorTitle={t('overview.loadError')}>
        {({ setup, pendingWork }) => (
          <>
            {(isSetupComplete(setup) || hasPendingWork(pendingWork)) && (
              <PendingWorkList work={pendingWork} />
            )}
            {!isSetupComplete(setup) && <SetupGuide {...setup} />}
            <ManagementLinks />
          </>
        )}
      </QueryState>
    </HeroScreen>
  );
}
