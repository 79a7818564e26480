import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/config/theme';

import { PullToRefresh } from './PullToRefresh';
import { ScrollPaddingContext } from './ScrollPaddingContext';

interface ScrollContentProps {
  /** Scrolls with the content, outside its gutters. */
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScrollContent({
  header,
  onRefresh,
  style,
  children,
}: ScrollContentProps): ReactElement {
  const paddingBottom = use(ScrollPaddingContext);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh reload={onRefresh} />}
      contentContainerStyle={styles.container}
    >
      {header}
      <View style={[styles.content, { paddingBottom }, style]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingTop: spacing.small,
    paddingHorizontal: spacing.gutter,
  },
});
