import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/components/form/DateTimePickerContext';

export const PICKER_TEST_ID = 'date-time-picker';

/** Stands in for the native picker: changing its text confirms that value. */
export function TestDateTimePicker({ value, onConfirm }: DateTimePickerProps): ReactElement {
  return <TextInput testID={PICKER_TEST_ID} value={value ?? ''} onChangeText={onConfirm} />;
}
