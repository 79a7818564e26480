import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { lightTheme } from '@/config/theme';

import { useTheme } from './useTheme';

export function Logo({ size = 68 }: { size?: number }): ReactElement {
  const { colors, isDark } = useTheme();
  const nutColor = isDark ? colors.brand : colors.hero;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path
        d="M32 3 57 17.5v29L32 61 7 46.5v-29Z"
        fill={nutColor}
        stroke={nutColor}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cx={32} cy={32} r={16} fill={colors.onHero} />
      <Path
        d="m24 32.5 6 6 10.5-12"
        fill="none"
        stroke={lightTheme.colors.primary}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
