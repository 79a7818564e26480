import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from './FieldProps';
import { TextInput } from './TextInput';

/** Returns null for blank text and NaN for text that is not a number. */
function parseNumber(text: string): number | null {
  const compactText = text.replace(/\s/g, '');
  return compactText === '' ? null : Number(compactText);
}

/** A field for whole numbers. The form's value is a number, or null while the field is blank. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState('');
  // typedText is outdated once the form sets the value itself, as on reset.
  const text = Object.is(parseNumber(typedText), value) ? typedText : String(value ?? '');

  function changeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseNumber(nextText));
  }

  return (
    <TextInput
      ref={ref}
      label={label}
      hint={hint}
      keyboardType="number-pad"
      value={text}
      onChangeText={changeText}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
