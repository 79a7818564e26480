import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useTheme } from './useTheme';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactElement {
  const { colors } = useTheme();
  // The outer Row keeps the chip at its content's width inside a column.
  return (
    <Row>
      <Row
        wrap={false}
        gap={spacing.tiny}
        style={[styles.chip, { backgroundColor: colors[`${tone}Fill`] }]}
      >
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="chip" color={tone} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
