import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { HeroCard } from '@/components/HeroCard';
import { RowGroup } from '@/components/RowGroup';
import type { Statement } from '@/domain/credentials/types';
import { StatementRow } from './StatementRow';
import { StatementStatusChip } from './StatementStatusChip';

/** A learner's own statement. Only a valid one is prominent. */
export function StatementCard({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (statement.revokedAt) {
    return (
      <RowGroup>
        <StatementRow statement={statement} />
      </RowGroup>
    );
  }
  const level = t('results.nqfLevel', { level: statement.nqfLevel });
  const credits = t('results.credits', { count: statement.creditsEarned });
  return (
    <HeroCard
      overline={t('credentials.statement')}
      title={statement.programmeTitle}
      subtitle={`${statement.providerName}\n${level} · ${credits}`}
      onPress={() => navigation.navigate('StatementDetail', { statementId: statement.id })}
    >
      <StatementStatusChip statement={statement} />
    </HeroCard>
  );
}
