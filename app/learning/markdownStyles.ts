import type { TextStyle } from 'react-native';
import { radii, spacing, typography, type Theme } from '@/config/theme';

/** Looser than the body style, because a lesson is read at length. */
export const READING_LINE_HEIGHT = 25;

/** The keys are the node types of react-native-markdown-display. */
export function createMarkdownStyles({ colors }: Theme): Record<string, TextStyle> {
  const heading = { color: colors.figure };
  const minorHeading = { ...heading, ...typography.button };
  const code = { backgroundColor: colors.neutralFill, borderWidth: 0 };
  const cell = { ...typography.secondary, padding: 10 };
  return {
    body: {
      ...typography.body,
      lineHeight: READING_LINE_HEIGHT,
      color: colors.text,
      gap: spacing.gap,
    },
    heading1: { ...heading, ...typography.header },
    heading2: { ...heading, ...typography.section },
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    paragraph: { marginTop: 0, marginBottom: 0 },
    bullet_list: { gap: spacing.small },
    ordered_list: { gap: spacing.small },
    link: { color: colors.info },
    blockquote: {
      gap: spacing.small,
      marginLeft: 0,
      paddingVertical: spacing.gap,
      paddingHorizontal: spacing.card,
      borderLeftWidth: 0,
      borderRadius: radii.control,
      backgroundColor: colors.warningFill,
      color: colors.warning,
    },
    hr: { backgroundColor: colors.outline },
    code_inline: { ...code, padding: 0 },
    fence: { ...code, ...typography.secondary, borderRadius: radii.control },
    table: {
      overflow: 'hidden',
      borderColor: colors.outline,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    thead: { backgroundColor: colors.figureFill },
    tr: { borderColor: colors.divider },
    th: { ...cell, ...typography.label, color: colors.figure },
    td: cell,
  };
}
