import type { ReactElement } from 'react';

import { radii } from '@/config/theme';

import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './useTheme';

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${firstInitial}${otherInitials.pop() ?? ''}`.toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radii.pill,
        backgroundColor: colors.figureFill,
      }}
    >
      <Text
        variant="label"
        color="figure"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </Stack>
  );
}
