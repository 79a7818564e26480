import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useFormatters } from '@/components/useFormatters';
import { useLoadable } from '@/contexts/data/useLoadable';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useNewId } from '@/contexts/useNewId';
import type { StatementVerification } from '@/domain/credentials/types';
import { StatementView } from './StatementView';

function VerificationResult({ result }: { result: StatementVerification }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  const { isDemo } = useSession();
  if (result.status === 'not_found') {
    return (
      <EmptyState
        icon="shield-alert-outline"
        tone="error"
        title={t('credentials.verification.notFoundTitle')}
        message={t(
          isDemo ? 'credentials.scanner.demoMode' : 'credentials.verification.notFoundMessage',
        )}
      />
    );
  }
  if (result.status === 'revoked') {
    const { providerName, revokedAt } = result;
    return (
      <EmptyState
        icon="shield-off-outline"
        tone="error"
        title={t('credentials.verification.revokedTitle')}
        message={t('credentials.verification.revokedMessage', {
          providerName,
          date: formatTimestampDate(revokedAt),
        })}
      />
    );
  }
  const { providerName, issuedAt } = result.statement;
  return (
    <>
      {isDemo ? (
        <EmptyState
          icon="flask-outline"
          tone="info"
          title={t('credentials.verification.sampleTitle')}
          message={t('credentials.sampleNote')}
        />
      ) : (
        <EmptyState
          icon="shield-check"
          tone="success"
          title={t('credentials.verification.validTitle')}
          message={t('credentials.verification.validMessage', {
            providerName,
            date: formatTimestampDate(issuedAt),
          })}
        />
      )}
      <StatementView statement={result.statement} />
    </>
  );
}

export function StatementVerificationScreen({
  route,
}: RouteProps<'StatementVerification'>): ReactElement {
  const { verifyCode } = route.params;
  const { t } = useTranslation();
  const { verification } = useServices();
  // Keeps an earlier visit's cached answer off the screen: the statement may since have been revoked.
  const visitId = useNewId();
  const verificationQuery = useLoadable({
    queryKey: ['verification', verifyCode, visitId],
    queryFn: () => verification.getVerification(verifyCode),
  });
  return (
    <Screen title={t('credentials.verification.title')} onRefresh={verificationQuery.refetch}>
      <QueryState query={verificationQuery} errorTitle={t('credentials.verification.error')}>
        {(result) => <VerificationResult result={result} />}
      </QueryState>
    </Screen>
  );
}
