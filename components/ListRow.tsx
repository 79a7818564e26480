import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName } from '@/config/theme';

import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

const MIN_TEXT_WIDTH = 114;

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  overline?: string;
  subtitle?: string;
  /** Moves above the text at large font sizes. */
  leading?: ReactNode;
  /** Static content at the end of the row; moves under the text when space is short. */
  trailing?: ReactNode;
  /** A control of its own, rendered outside the row's pressable area. */
  action?: ReactNode;
  /** Rendered under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without trailing or action. */
  hasChevron?: boolean;
  /** Removes the vertical padding, for a row inside a padded Card. */
  isFlush?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  overline,
  subtitle,
  leading,
  trailing,
  action,
  children,
  onPress,
  hasChevron,
  isFlush = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isChevronVisible = hasChevron ?? (!!onPress && !trailing && !action);
  const contentStyle = [styles.content, !isFlush && styles.padded];
  const content = (
    <>
      {!hasLargeText && leading}
      <Row flex={1} wrap gap={6}>
        {hasLargeText && leading}
        <Stack gap={0} style={[styles.text, hasLargeText && styles.fullWidth]}>
          {!!overline && (
            <Text variant="chip" color="primary">
              {overline}
            </Text>
          )}
          <Text
            variant="bodyStrong"
            color={titleColor}
            numberOfLines={hasLargeText ? undefined : 3}
          >
            {title}
          </Text>
          {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
          {!!children && <View style={styles.extra}>{children}</View>}
        </Stack>
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </Row>
      {isChevronVisible && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  return (
    <Row gap={spacing.small}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View aria-label={accessibilityLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  padded: { minHeight: sizes.button, paddingVertical: spacing.gap },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
  fullWidth: { flexBasis: '100%' },
  extra: { marginTop: spacing.tiny, gap: spacing.tiny },
  trailing: { maxWidth: '100%' },
});
