import type { ReactElement } from 'react';

import { spacing, type ColorName } from '@/config/theme';

import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

interface Stat {
  label: string;
  value: string | number;
  color?: ColorName;
}

export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <Row align="flex-start" gap={spacing.tiny}>
        {stats.map(({ label, value, color = 'figure' }) => (
          <Stack
            key={label}
            accessible
            aria-label={`${value} ${label}`}
            gap={0}
            style={{ flexGrow: 1, flexShrink: 1, minWidth: hasLargeText ? '45%' : 0 }}
          >
            <Text variant="title" color={color} align="center">
              {value}
            </Text>
            <Text variant="secondary" align="center">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
