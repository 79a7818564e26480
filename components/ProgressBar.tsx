import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type ColorName } from '@/config/theme';

import { Row } from './Row';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface ProgressBarProps {
  /** From 0 to 100; the track clips anything beyond. */
  percent: number;
  /** A lighter segment that follows the first. */
  pendingPercent?: number;
  color?: ColorName;
  /** The accessible name. */
  label: string;
  /** Visible text after the bar. */
  caption?: string;
}

export function ProgressBar({
  percent,
  pendingPercent = 0,
  color = 'accent',
  label,
  caption,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  // Native code converts aria-valuenow to an integer, so the NaN of 0 ÷ 0 must not reach it.
  const filledPercent = Math.min(percent || 0, 100);
  return (
    <Row>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(filledPercent)}
        style={[styles.track, { backgroundColor: colors.divider }]}
      >
        <View style={{ width: `${filledPercent}%`, backgroundColor: colors[color] }} />
        {pendingPercent > 0 && (
          <View
            style={[
              styles.pending,
              { width: `${pendingPercent}%`, backgroundColor: colors.accentSoft },
            ]}
          />
        )}
      </View>
      {!!caption && <Text variant="caption">{caption}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.pill },
  pending: { minWidth: 6 },
});
