import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/config/theme';

import { BottomControlsContext } from './BottomControlsContext';
import { FLOATING_BUTTON_HEIGHT } from './FloatingButton';
import { ScrollPaddingContext } from './ScrollPaddingContext';
import { useKeyboardOverlap } from './useKeyboardOverlap';
import { useTheme } from './useTheme';

export interface ScreenFrameProps {
  /** A submit bar that stays above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children?: ReactNode;
}

function useReportedControlsHeight(height: number): void {
  const navigation = use(NavigationContext);
  const reportHeight = use(BottomControlsContext);
  useEffect(() => {
    if (navigation?.isFocused()) reportHeight?.(height);
    return navigation?.addListener('focus', () => reportHeight?.(height));
  }, [height, navigation, reportHeight]);
}

/** What all screens share: keyboard avoidance, the footer and the floating button. */
export function ScreenFrame({ footer, floatingButton, children }: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = Math.max(
    (use(BottomTabBarHeightContext) ?? insets.bottom) - keyboardOverlap,
    0,
  );
  const contentInset = footer ? 0 : bottomInset;
  const floatingButtonInset = floatingButton ? FLOATING_BUTTON_HEIGHT + spacing.gap : 0;
  useReportedControlsHeight(
    (footer ? footerHeight : bottomInset) + floatingButtonInset - insets.bottom,
  );
  return (
    <View
      testID="screenFrame"
      style={[styles.fill, { backgroundColor: colors.background, paddingBottom: keyboardOverlap }]}
    >
      <View style={styles.fill}>
        <ScrollPaddingContext value={contentInset + floatingButtonInset + spacing.gutter}>
          {children}
        </ScrollPaddingContext>
        {!!floatingButton && (
          <View style={[styles.floatingButton, { bottom: contentInset + spacing.gap }]}>
            {floatingButton}
          </View>
        )}
      </View>
      {!!footer && (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.divider,
              paddingBottom: bottomInset + spacing.gap,
            },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingButton: { position: 'absolute', right: spacing.gutter, maxWidth: '85%' },
  footer: {
    gap: spacing.small,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
  },
});
