import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, sizes, type ColorName } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  color?: ColorName;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = 'text',
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const outlinedStyle = {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, variant === 'outlined' && outlinedStyle]}>
        {isLoading ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          <Icon name={icon} color={color} />
        )}
      </View>
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.figure }]}>
          <Text variant="chip" color="onFigure" align="center" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    top: -1,
    right: -1,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.35 },
});
