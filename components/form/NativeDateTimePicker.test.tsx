import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '@/tests/support/formActions';
import { renderComponent } from '@/tests/support/renderComponent';

import { NativeDateTimePicker } from './NativeDateTimePicker';

function buildPicker(mode, value, onConfirm = jest.fn()) {
  return (
    <NativeDateTimePicker
      mode={mode}
      title="Start"
      value={value}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />
  );
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => DateTimePickerAndroid.open.mockClear());
afterEach(() => jest.restoreAllMocks());

it('opens on the given date in the time zone of the phone', async () => {
  await renderComponent(buildPicker('date', '2027-01-08'));
  expect(getDialogOptions().value).toEqual(new Date(2027, 0, 8));
});

it.each([
  ['date', '2027-01-08'],
  ['time', '23:30'],
])('confirms the %s that the Android dialog displayed', async (mode, expected) => {
  const onConfirm = jest.fn();
  await renderComponent(buildPicker(mode, null, onConfirm));
  getDialogOptions().onValueChange({}, new Date(2027, 0, 8, 23, 30));
  expect(onConfirm).toHaveBeenCalledWith(expected);
});

it('does not reset the Android dialog when the form re-renders', async () => {
  await renderComponent(buildPicker('time', '08:00'));
  await screen.rerender(buildPicker('time', '08:00'));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('confirms only the last selection on iOS, when Done is pressed', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onConfirm = jest.fn();
  await renderComponent(buildPicker('time', '08:00', onConfirm));
  const [picker] = screen.container.queryAll((element) => element.type === 'DateTimePicker');
  await fireEvent(picker, 'valueChange', {}, new Date(2027, 0, 8, 9, 0));
  await fireEvent(picker, 'valueChange', {}, new Date(2027, 0, 8, 9, 15));
  await pressButton('Done');
  expect(onConfirm.mock.calls).toEqual([['09:15']]);
});
