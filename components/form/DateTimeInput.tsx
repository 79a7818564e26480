import { useState, type ReactElement } from 'react';

import { useFormatters } from '../useFormatters';
import { DateTimePicker, type DateTimePickerProps } from './DateTimePickerContext';
import { PickerInput, type PickerAppearanceProps } from './PickerInput';

interface DateTimeInputProps
  extends PickerAppearanceProps, Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  value: string | null | undefined;
  onChange: (value: string) => void;
  onClear?: () => void;
}

export function DateTimeInput({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...inputProps
}: DateTimeInputProps): ReactElement {
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(pickedValue: string): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerInput
        {...inputProps}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        valueText={value && mode === 'date' ? formatDate(value) : (value ?? '')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={inputProps.label}
          value={value || null}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
