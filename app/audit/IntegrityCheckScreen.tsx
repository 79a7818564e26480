import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { IntegrityCheckStatus } from './IntegrityCheckStatus';
import { useIntegrityCheck } from './useIntegrityCheck';

export function IntegrityCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const check = useIntegrityCheck();
  const startKey = check.isIdle ? 'audit.check.start' : 'audit.check.startAgain';
  return (
    <Screen
      title={t('audit.check.title')}
      footer={
        <Button
          label={t(check.isRunning ? 'audit.check.running' : startKey)}
          isLoading={check.isRunning}
          onPress={() => check.start(null)}
        />
      }
    >
      <Stack aria-live="polite">
        {check.isIdle ? (
          <EmptyState
            icon="shield-search"
            title={t('audit.check.introTitle')}
            message={t('audit.check.introMessage')}
          />
        ) : (
          <IntegrityCheckStatus check={check} />
        )}
      </Stack>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="email-check-outline" tone="figure" />}
          title={t('audit.checkpoint.open')}
          subtitle={t('audit.checkpoint.summary')}
          onPress={() => navigation.navigate('AuditCheckpoint')}
        />
      </RowGroup>
    </Screen>
  );
}
