import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack, type StackProps } from './Stack';
import { useHasLargeText } from './useHasLargeText';

interface RowProps extends StackProps {
  /** Defaults to true at large font sizes. */
  wrap?: boolean;
}

export function Row({ align = 'center', wrap, style, ...stackProps }: RowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Stack
      {...stackProps}
      align={align}
      style={[styles.row, (wrap ?? hasLargeText) && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap', alignContent: 'stretch' },
});
