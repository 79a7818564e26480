import { useState, type ReactElement } from 'react';

import type { Paging } from '../Loadable';
import type { Option, OptionValue } from '../Option';
import { OptionSheet } from '../OptionSheet';
import { PickerInput, type PickerAppearanceProps } from './PickerInput';

interface SelectInputProps<Value extends OptionValue> extends PickerAppearanceProps {
  options: readonly Option<Value>[];
  paging?: Paging;
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function SelectInput<Value extends OptionValue>({
  options,
  paging,
  value,
  onChange,
  ...appearanceProps
}: SelectInputProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerInput
        {...appearanceProps}
        icon="chevron-down"
        valueText={options.find((option) => option.value === value)?.label ?? ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={appearanceProps.label}
          options={options}
          paging={paging}
          selectedValue={value}
          onSelect={selectValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
