import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { useTheme } from '@/components/useTheme';
import { spacing } from '@/config/theme';
import type { ExportState } from './useExport';

export function ExportProgressSheet({ state }: { state: ExportState }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  if (!state.progress) {
    return null;
  }
  const { completedCount, totalCount } = state.progress;
  const title = t('exports.progressTitle');
  const counts = { completed: formatNumber(completedCount), total: formatNumber(totalCount) };
  return (
    <BottomSheet title={title} onDismiss={state.cancelExport}>
      <Stack gap={spacing.card}>
        <Row>
          <ActivityIndicator color={colors.primary} />
          <Text color="textSecondary" aria-live="polite">
            {completedCount < totalCount ? t('exports.progress', counts) : t('exports.working')}
          </Text>
        </Row>
        <ProgressBar label={title} percent={totalCount && (completedCount * 100) / totalCount} />
        <Button variant="secondary" label={t('common.cancel')} onPress={state.cancelExport} />
      </Stack>
    </BottomSheet>
  );
}
