import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { DateTimeInput } from './DateTimeInput';
import type { FieldProps } from './FieldProps';
import type { PickerAppearanceProps } from './PickerInput';

interface DateFieldProps extends PickerAppearanceProps {
  minimumDate?: string;
  maximumDate?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

/** The form's value is 'YYYY-MM-DD'. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable = false,
  ...inputProps
}: FieldProps<Values, Output> & DateFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateTimeInput
      mode="date"
      ref={ref}
      value={value}
      onChange={onChange}
      onClear={isClearable ? () => onChange(null) : undefined}
      errorMessage={fieldState.error?.message}
      {...inputProps}
    />
  );
}
