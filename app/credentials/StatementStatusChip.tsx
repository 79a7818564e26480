import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/StatusChip';
import { useFormatters } from '@/components/useFormatters';
import { useSession } from '@/contexts/SessionContext';
import type { Statement } from '@/domain/credentials/types';

/** Never calls a demo statement valid, because a screenshot can omit the demo banner. */
export function StatementStatusChip({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  const { isDemo } = useSession();
  const date = formatTimestampDate(statement.revokedAt ?? statement.issuedAt);
  if (statement.revokedAt) {
    return <StatusChip tone="error" icon="cancel" label={t('credentials.revokedOn', { date })} />;
  }
  return isDemo ? (
    <StatusChip
      tone="info"
      icon="flask-outline"
      label={t('credentials.sampleIssuedOn', { date })}
    />
  ) : (
    <StatusChip
      tone="success"
      icon="shield-check"
      label={t('credentials.validIssuedOn', { date })}
    />
  );
}
