import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '@/app/exports/ExportButton';
import { exportStatement } from '@/app/exports/pdf/exportStatement';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDocument } from '@/contexts/data/useDocument';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { hasOutdatedResults } from '@/domain/credentials/statementContent';
import type { Statement } from '@/domain/credentials/types';
import { StatementActions } from './StatementActions';
import { StatementQrCode } from './StatementQrCode';
import { StatementStatusChip } from './StatementStatusChip';
import { StatementView } from './StatementView';
import { useStatement } from './useStatements';

function ValidStatement({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const { isDemo } = useSession();
  const summary = useDocument('progressSummaries', statement.enrolmentId).data;
  return (
    <>
      {summary && hasOutdatedResults(statement, summary) && (
        <Banner tone="warning" message={t('credentials.outdated')} />
      )}
      <StatementView statement={statement}>
        <StatementQrCode verifyCode={statement.verifyCode} />
        <StatementStatusChip statement={statement} />
        <Text variant="secondary" align="center">
          {t(isDemo ? 'credentials.sampleNote' : 'credentials.scanHint')}
        </Text>
      </StatementView>
    </>
  );
}

function RevokedStatement({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { replacementId, revocationReason } = statement;
  return (
    <StatementView statement={statement}>
      <IconTile icon="shield-off-outline" tone="error" size={72} isRound />
      <StatementStatusChip statement={statement} />
      <Text align="center">{revocationReason ?? t('credentials.replaced')}</Text>
      {replacementId !== null && (
        <Button
          variant="secondary"
          label={t('credentials.openReplacement')}
          onPress={() => navigation.push('StatementDetail', { statementId: replacementId })}
        />
      )}
    </StatementView>
  );
}

export function StatementDetailScreen({ route }: RouteProps<'StatementDetail'>): ReactElement {
  const { t } = useTranslation();
  const { qrCodePrefix } = useServices().verification;
  const statementQuery = useStatement(route.params.statementId);
  const validStatement = statementQuery.data?.revokedAt === null ? statementQuery.data : null;
  return (
    <Screen
      title={t('credentials.statement')}
      onRefresh={statementQuery.refetch}
      actions={validStatement && <StatementActions statement={validStatement} />}
      footer={
        validStatement && (
          <ExportButton
            variant="footer"
            label={t('exports.sharePdf')}
            task={(context) => exportStatement(validStatement, qrCodePrefix, context)}
          />
        )
      }
    >
      <QueryState query={statementQuery} errorTitle={t('credentials.loadError')}>
        {(statement) =>
          statement.revokedAt ? (
            <RevokedStatement statement={statement} />
          ) : (
            <ValidStatement statement={statement} />
          )
        }
      </QueryState>
    </Screen>
  );
}
