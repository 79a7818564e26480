import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/config/theme';

import { Text } from './Text';
import { useTheme } from './useTheme';

const WIDTH = 104;
const HEIGHT = 92;
const CENTER = WIDTH / 2;
const RADIUS = 42;
const STROKE_WIDTH = 9;
const MARKER_OVERHANG = 7;
const START_DEGREES = 135;
const SWEEP_DEGREES = 270;

interface GaugeProps {
  /** From 0 to 100; null draws an empty arc. */
  percent: number | null;
  valueText: string;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  valueColor?: ColorName;
  thresholdPercent?: number;
}

function formatPoint(percent: number, radius: number): string {
  const radians = ((START_DEGREES + (SWEEP_DEGREES * percent) / 100) * Math.PI) / 180;
  return `${CENTER + radius * Math.cos(radians)} ${CENTER + radius * Math.sin(radians)}`;
}

function buildArcPath(percent: number): string {
  const largeArcFlag = (SWEEP_DEGREES * percent) / 100 > 180 ? 1 : 0;
  return `M ${formatPoint(0, RADIUS)} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${formatPoint(percent, RADIUS)}`;
}

function buildMarkerPath(percent: number): string {
  return `M ${formatPoint(percent, RADIUS - MARKER_OVERHANG)} L ${formatPoint(percent, RADIUS + MARKER_OVERHANG)}`;
}

export function Gauge({
  percent,
  valueText,
  label,
  color = 'accent',
  valueColor = 'figure',
  thresholdPercent,
}: GaugeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={valueText}
      style={styles.gauge}
    >
      <Svg width={WIDTH} height={HEIGHT} fill="none" strokeLinecap="round">
        <Path d={buildArcPath(100)} stroke={colors.divider} strokeWidth={STROKE_WIDTH} />
        {percent !== null && percent > 0 && (
          <Path
            d={buildArcPath(Math.min(percent, 100))}
            stroke={colors[color]}
            strokeWidth={STROKE_WIDTH}
          />
        )}
        {thresholdPercent !== undefined && (
          <>
            <Path d={buildMarkerPath(thresholdPercent)} stroke={colors.surface} strokeWidth={6} />
            <Path d={buildMarkerPath(thresholdPercent)} stroke={colors.text} strokeWidth={2.5} />
          </>
        )}
      </Svg>
      <Text
        variant="header"
        color={valueColor}
        align="center"
        allowFontScaling={false}
        style={styles.value}
      >
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: WIDTH, height: HEIGHT },
  value: { position: 'absolute', top: CENTER - 12, left: 0, right: 0 },
});
