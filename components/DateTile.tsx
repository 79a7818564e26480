import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';
import { useFormatters } from './useFormatters';

/** The weekday over the day of the month, for a date in 'YYYY-MM-DD' form. */
export function DateTile({ date }: { date: string }): ReactElement {
  const { formatWeekday, formatDayOfMonth } = useFormatters();
  return (
    <Stack gap={2} align="center" style={styles.tile}>
      <Text variant="caption">{formatWeekday(date)}</Text>
      <Text variant="section" color="figure">
        {formatDayOfMonth(date)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ tile: { minWidth: 32 } });
