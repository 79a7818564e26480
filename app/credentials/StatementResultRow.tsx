import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OutcomeChip } from '@/app/results/OutcomeChip';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import type { StatementResult } from '@/domain/credentials/types';

/** Wraps where a ListRow would truncate, because a statement must show a module's whole title. */
export function StatementResultRow({ result }: { result: StatementResult }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  return (
    <Stack accessible gap={2} style={styles.row}>
      <Text variant="bodyStrong">{result.moduleTitle}</Text>
      <Text variant="secondary">
        {t('learning.codeAndCredits', { code: result.moduleCode, count: result.credits })}
      </Text>
      <Row justify="space-between" gap={spacing.tiny} wrap style={styles.outcome}>
        <OutcomeChip outcome={result.outcome} />
        <Text variant="caption">{formatTimestampDate(result.recordedAt)}</Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.gap },
  outcome: { marginTop: spacing.tiny },
});
