import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone } from '@/config/theme';

import { Icon } from './Icon';
import type { Option } from './Option';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';
import { useTheme } from './useTheme';

interface ChoiceCardsProps<Value extends string> {
  options: readonly (Option<Value> & { tone?: Tone })[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function ChoiceCards<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceCardsProps<Value>): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Row role="radiogroup" align="stretch">
      {options.map(({ value: optionValue, label, icon, tone = 'figure' }) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={[
              styles.card,
              {
                flexBasis: hasLargeText ? '100%' : 0,
                borderColor: isSelected ? colors[tone] : colors.divider,
                backgroundColor: isSelected ? colors[`${tone}Fill`] : colors.surface,
              },
            ]}
          >
            {icon && <Icon name={icon} color={isSelected ? tone : 'textSecondary'} />}
            <Text variant="bodyStrong" align="center" color={isSelected ? tone : 'text'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.gap,
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
