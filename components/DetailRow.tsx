import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';

import { Row } from './Row';
import { Text } from './Text';

/** A label with its value, which moves to its own line when both do not fit on one. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible wrap gap={2} justify="space-between" style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  label: { marginRight: spacing.gap },
  value: { maxWidth: '100%' },
});
