import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type ColorName } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';
import { useTheme } from './useTheme';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** The button's share of a Row's width. At large font sizes it wraps when its label does not fit. */
  flex?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'figure', fill: 'surface', border: 'outline' },
  destructive: { content: 'error', fill: 'surface', border: 'outline' },
  text: { content: 'primary' },
};

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  flex,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { content, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        flex !== undefined && [
          styles.flexible,
          { flexGrow: flex, flexBasis: hasLargeText ? 'auto' : 0 },
        ],
        variant === 'text' && styles.textButton,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && !hasLargeText && icon && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={variant === 'text' ? 'label' : 'button'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: 22,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
  },
  flexible: { flexShrink: 1, paddingHorizontal: spacing.small },
  textButton: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
