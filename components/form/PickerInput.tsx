import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/config/theme';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldRef } from './FieldFrame';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { OutlinedInput } from './OutlinedInput';

export interface PickerAppearanceProps extends FieldMessageProps {
  ref?: FieldRef;
  label: string;
  isDisabled?: boolean;
  /** False marks the outline only, for fields that share one FieldMessage. */
  hasMessage?: boolean;
  /** The field's share of a Row's width. */
  flex?: number;
}

interface PickerInputProps extends PickerAppearanceProps {
  valueText: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A button that looks like an outlined input and opens a picker. */
export function PickerInput({
  ref,
  label,
  valueText,
  icon,
  onPress,
  onClear,
  errorMessage,
  hint,
  isDisabled = false,
  hasMessage = true,
  flex,
}: PickerInputProps): ReactElement {
  const { t } = useTranslation();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame ref={ref} flex={flex}>
      <Row gap={spacing.tiny}>
        <Touchable
          aria-label={label}
          aria-valuetext={valueText}
          disabled={isDisabled}
          onPress={openPicker}
          style={[styles.fill, isDisabled && styles.disabled]}
        >
          <View aria-hidden style={styles.display}>
            <OutlinedInput
              label={label}
              value={valueText}
              error={!!errorMessage}
              render={({ onLayout }) => (
                <Row gap={spacing.tiny} onLayout={onLayout} style={styles.content}>
                  <Text style={styles.fill}>{valueText}</Text>
                  <Icon name={icon} size={22} color="textSecondary" />
                </Row>
              )}
            />
          </View>
        </Touchable>
        {onClear && valueText !== '' && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.form.clearField', { label })}
            isDisabled={isDisabled}
            onPress={onClear}
          />
        )}
      </Row>
      {hasMessage && <FieldMessage errorMessage={errorMessage} hint={hint} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  display: { pointerEvents: 'none' },
  content: {
    minHeight: sizes.input,
    paddingLeft: spacing.card,
    paddingRight: spacing.gap,
    paddingVertical: spacing.gap,
  },
  disabled: { opacity: 0.55 },
});
