import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, shadows, spacing, type ColorName } from '@/config/theme';

import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface CardProps {
  children: ReactNode;
  fill?: ColorName;
  gap?: number;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  fill,
  gap = spacing.gap,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { gap, backgroundColor: colors[fill ?? 'surface'], borderColor: colors[fill ?? 'divider'] },
    style,
  ];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
});
