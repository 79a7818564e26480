import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { DateTimeInput } from './DateTimeInput';
import type { FieldProps } from './FieldProps';
import type { PickerAppearanceProps } from './PickerInput';

/** The form's value is 'HH:mm'. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & PickerAppearanceProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateTimeInput
      mode="time"
      ref={ref}
      value={value}
      onChange={onChange}
      errorMessage={fieldState.error?.message}
      {...inputProps}
    />
  );
}
