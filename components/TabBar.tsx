import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing } from '@/config/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

/** Floats over the screens and reports its height, which the screen frames keep clear. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.gap) }]}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.background }]} />
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isFocused = index === state.index;
          const color = isFocused ? 'primary' : 'textSecondary';

          function openTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={options?.title}
              aria-selected={isFocused}
              onPress={openTab}
              style={styles.tab}
            >
              {options?.tabBarIcon?.({ focused: isFocused, color: colors[color], size: 24 })}
              <Text
                variant="chip"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
                style={!isFocused && styles.unfocusedLabel}
              >
                {options?.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 10,
    pointerEvents: 'box-none',
  },
  backdrop: { position: 'absolute', top: radii.tabBar, left: 0, right: 0, bottom: 0 },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.tiny,
    borderWidth: 1,
    borderRadius: radii.tabBar,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 48,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  unfocusedLabel: { fontWeight: '500' },
});
