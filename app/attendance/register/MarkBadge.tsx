import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/useTheme';
import { radii, spacing } from '@/config/theme';
import { STATUS_STYLES } from '../statusStyles';

/** A status drawn as a button, for a row that can be tapped. */
export function MarkBadge({ status }: { status: keyof typeof STATUS_STYLES }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tone, icon } = STATUS_STYLES[status];
  return (
    <Row
      gap={3}
      justify="center"
      style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Icon name={icon} size={16} color={tone} />
      <Text
        variant="label"
        color={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {t(`attendance.statuses.${status}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 110,
    minHeight: 44,
    marginVertical: -spacing.tiny,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
