import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { radii, sizes } from '@/config/theme';

import { useTheme } from '../useTheme';

export type OutlinedInputProps = Omit<ComponentProps<typeof TextInput>, 'label'> & {
  label: string;
};

export function OutlinedInput({ style, ...inputProps }: OutlinedInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      mode="outlined"
      aria-label={inputProps.label}
      activeOutlineColor={colors.figure}
      outlineStyle={styles.outline}
      contentStyle={inputProps.multiline && styles.multiline}
      style={[
        { backgroundColor: colors.surface },
        !inputProps.multiline && styles.singleLine,
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.control },
  singleLine: { height: sizes.input },
  multiline: { minHeight: 96 },
});
