import { use, useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { spacing } from '@/config/theme';

import { PullToRefresh } from './PullToRefresh';
import { calculateScrollOffset, ScrollViewportContext } from './scrollIntoView';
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
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const containerRef = useRef<HostInstance>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  function scrollIntoView(element: HostInstance | null): void {
    if (!containerRef.current || viewportHeight === 0) return;
    element?.measureLayout(containerRef.current, (_left, top, _width, height) => {
      const viewport = { top: offsetRef.current, height: viewportHeight };
      scrollViewRef.current?.scrollTo({ y: calculateScrollOffset({ top, height }, viewport) });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh reload={onRefresh} />}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onScroll={(event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
      contentContainerStyle={styles.container}
    >
      <View ref={containerRef} style={styles.container}>
        {header}
        <ScrollViewportContext value={{ height: viewportHeight, scrollIntoView }}>
          <View style={[styles.content, { paddingBottom }, style]}>{children}</View>
        </ScrollViewportContext>
      </View>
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
