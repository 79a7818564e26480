import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { Statement } from '@/domain/credentials/types';
import { StatementStatusChip } from './StatementStatusChip';

interface StatementRowProps {
  statement: Statement;
  /** True in a list that mixes learners. */
  hasLearnerName?: boolean;
}

export function StatementRow({ statement, hasLearnerName }: StatementRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const credits = t('results.credits', { count: statement.creditsEarned });
  return (
    <ListRow
      leading={
        <IconTile icon="certificate-outline" tone={statement.revokedAt ? 'neutral' : 'primary'} />
      }
      title={hasLearnerName ? statement.learnerName : t('credentials.statement')}
      subtitle={`${statement.programmeTitle} · ${credits}`}
      hasChevron={false}
      onPress={() => navigation.navigate('StatementDetail', { statementId: statement.id })}
    >
      <StatementStatusChip statement={statement} />
    </ListRow>
  );
}
