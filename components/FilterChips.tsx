import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/config/theme';

import type { Option, OptionValue } from './Option';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface FilterChipsProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Scrolls from edge to edge of the screen, across its gutters. */
export function FilterChips<Value extends OptionValue>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.figure, borderColor: colors.figure };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected ? selectedStyle : unselectedStyle]}>
              <Text
                variant="secondaryStrong"
                align="center"
                color={isSelected ? 'onFigure' : 'text'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -6 },
  content: { gap: spacing.small, paddingHorizontal: spacing.gutter },
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: { paddingHorizontal: 13, paddingVertical: 7, borderWidth: 1, borderRadius: radii.pill },
});
