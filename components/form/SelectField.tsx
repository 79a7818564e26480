import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { Paging } from '../Loadable';
import type { Option, OptionValue } from '../Option';
import type { FieldProps } from './FieldProps';
import type { PickerAppearanceProps } from './PickerInput';
import { SelectInput } from './SelectInput';

interface SelectFieldProps<Value extends OptionValue> extends PickerAppearanceProps {
  options: readonly Option<Value>[];
  paging?: Paging;
  /** Called after the user picks a different value, for example to reset a dependent field. */
  onValueChange?: (value: Value) => void;
}

export function SelectField<Values extends FieldValues, Output, Value extends OptionValue>({
  control,
  name,
  onValueChange,
  ...inputProps
}: FieldProps<Values, Output> & SelectFieldProps<Value>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function changeValue(newValue: Value): void {
    if (newValue === value) return;
    onChange(newValue);
    onValueChange?.(newValue);
  }

  return (
    <SelectInput<Value>
      ref={ref}
      value={value}
      onChange={changeValue}
      errorMessage={fieldState.error?.message}
      {...inputProps}
    />
  );
}
