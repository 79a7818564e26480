import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type ColorName } from '@/config/theme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useHasLargeText } from './useHasLargeText';
import { useTheme } from './useTheme';

type BannerTone = 'offline' | 'info' | 'success' | 'warning' | 'error';

const TONE_STYLES: Record<BannerTone, { icon: IconName; content: ColorName; fill: ColorName }> = {
  offline: { icon: 'cloud-off-outline', content: 'onInverse', fill: 'inverse' },
  info: { icon: 'information-outline', content: 'info', fill: 'infoFill' },
  success: { icon: 'check-circle-outline', content: 'success', fill: 'successFill' },
  warning: { icon: 'alert-outline', content: 'warning', fill: 'warningFill' },
  error: { icon: 'alert-circle-outline', content: 'error', fill: 'errorFill' },
};

interface BannerProps {
  tone: BannerTone;
  title?: string;
  message: string;
  icon?: IconName;
  action?: Action;
}

export function Banner({ tone, title, message, icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { icon: toneIcon, content, fill } = TONE_STYLES[tone];
  const hasLargeText = useHasLargeText();
  useAnnouncement(tone === 'error' ? (title ?? message) : undefined);
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon name={icon ?? toneIcon} size={20} color={content} />
      <Stack
        accessible
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        flex={1}
        gap={0}
        style={styles.text}
      >
        {!!title && (
          <Text variant="label" color={content}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={content}>
          {message}
        </Text>
      </Stack>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.action, hasLargeText ? styles.wrappedAction : styles.inlineAction]}
        >
          <Text variant="label" color={content} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gap, borderRadius: radii.control },
  text: { paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  inlineAction: { maxWidth: '35%' },
  wrappedAction: { width: '100%', marginTop: -spacing.gutter, marginBottom: spacing.tiny },
  actionLabel: { textDecorationLine: 'underline' },
});
