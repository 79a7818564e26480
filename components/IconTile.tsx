import type { ReactElement } from 'react';

import { radii, type Tone } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { useTheme } from './useTheme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  isRound = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? radii.pill : radii.control,
        backgroundColor: colors[`${tone}Fill`],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </Stack>
  );
}
