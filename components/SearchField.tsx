import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { radii, sizes, spacing, typography } from '@/config/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useTheme } from './useTheme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      gap={spacing.small}
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          color="textSecondary"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.gap, borderWidth: 1, borderRadius: radii.control },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, fontSize: typography.body.fontSize },
});
