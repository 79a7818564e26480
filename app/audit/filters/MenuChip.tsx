import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/components/useTheme';
import { radii, sizes, spacing } from '@/config/theme';

interface MenuChipProps {
  label: string;
  /** Replaces label while the filter is set. */
  valueText: string | undefined;
  onOpen: () => void;
  onClear: () => void;
}

export function MenuChip({ label, valueText, onOpen, onClear }: MenuChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const contentColor = valueText ? 'onFigure' : 'text';
  const colorStyle = valueText
    ? { backgroundColor: colors.figure, borderColor: colors.figure }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Touchable
      aria-label={valueText ? t('common.form.clearField', { label: valueText }) : label}
      onPress={valueText ? onClear : onOpen}
      style={styles.target}
    >
      <Row gap={spacing.tiny} style={[styles.chip, colorStyle]}>
        <Text variant="secondaryStrong" color={contentColor} numberOfLines={1} style={styles.text}>
          {valueText ?? label}
        </Text>
        <Icon name={valueText ? 'close' : 'chevron-down'} size={18} color={contentColor} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    paddingLeft: spacing.gap,
    paddingRight: spacing.small,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  text: { flexShrink: 1 },
});
