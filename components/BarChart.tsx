import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/config/theme';

import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './useTheme';

const EMPTY_BAR_HEIGHT = 4;

export interface Bar {
  label: string;
  value: number;
  valueText?: string;
  color?: ColorName;
  accessibilityLabel: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** The value of a full-height bar, unless a bar exceeds it. */
  maxValue?: number;
  height?: number;
}

export function BarChart({ bars, maxValue = 1, height = 40 }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const fullHeightValue = Math.max(maxValue, ...bars.map((bar) => bar.value));
  return (
    <Row align="flex-end" gap={spacing.tiny}>
      {bars.map(({ label, value, valueText, color = 'figure', accessibilityLabel }, index) => (
        <Stack
          key={index}
          accessible
          role="img"
          aria-label={accessibilityLabel}
          flex={1}
          align="center"
          gap={6}
        >
          {!!valueText && (
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {valueText}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              {
                height: Math.max((value / fullHeightValue) * height, EMPTY_BAR_HEIGHT),
                backgroundColor: value > 0 ? colors[color] : colors.divider,
              },
            ]}
          />
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { width: '100%', maxWidth: 30, borderRadius: 6 } });
