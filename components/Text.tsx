import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/config/theme';

import { useTheme } from './useTheme';

// Headings grow less than body text, as on Android 14, so that their words fit on one line.
const MAX_SCALED_FONT_SIZE = 38;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={
        MAX_SCALED_FONT_SIZE / Math.max(typography[variant].fontSize, typography.body.fontSize)
      }
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
    />
  );
}
