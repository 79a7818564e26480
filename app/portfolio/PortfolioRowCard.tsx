import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { EvidenceCard } from './EvidenceCard';
import type { PortfolioRow } from './portfolioRows';
import { UnsentEvidenceCard } from './UnsentEvidenceCard';

export function PortfolioRowCard({ row }: { row: PortfolioRow }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  switch (row.type) {
    case 'evidence':
      return <EvidenceCard evidence={row.evidence} />;
    case 'unsent':
      return <UnsentEvidenceCard {...row.unsent} />;
    case 'task':
      return (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="camera-plus-outline" />}
            title={row.task}
            subtitle={t('portfolio.taskHint')}
            onPress={() =>
              navigation.navigate('EvidenceForm', { moduleId: row.moduleId, task: row.task })
            }
          />
        </RowGroup>
      );
  }
}
