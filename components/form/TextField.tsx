import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from './FieldProps';
import { TextInput, type TextInputProps } from './TextInput';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & Omit<TextInputProps, 'value' | 'onChangeText'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextInput
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...inputProps}
    />
  );
}
