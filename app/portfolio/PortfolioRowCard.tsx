import type { ReactElement } from 'react';
import { RowGroup } from '@/components/RowGroup';
import { EvidenceCard } from './EvidenceCard';
import type { PortfolioRow } from './portfolioRows';
import { TaskRow } from './TaskRow';
import { UnsentEvidenceCard } from './UnsentEvidenceCard';

export function PortfolioRowCard({ row }: { row: PortfolioRow }): ReactElement {
  switch (row.type) {
    case 'evidence':
      return <EvidenceCard evidence={row.evidence} />;
    case 'unsent':
      return <UnsentEvidenceCard {...row.unsent} />;
    case 'task':
      return (
        <RowGroup>
          <TaskRow moduleId={row.moduleId} task={row.task} status={null} />
        </RowGroup>
      );
  }
}
