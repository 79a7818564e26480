import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '@/tests/support/formActions';
import { renderComponent } from '@/tests/support/renderComponent';

import { NativeDateTimePicker } from './NativeDateTimePicker';

async function renderPicker(mode, value) {
  const onConfirm = jest.fn();
  await renderComponent(
    <NativeDateTimePicker
      mode={mode}
      title="Start"
      value={value}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />,
  );
  const [picker] = screen.container.queryAll((element) => element.type === 'DateTimePicker');
  return { picker, onConfirm };
}

afterEach(() => jest.restoreAllMocks());

it('opens on the given date in the time zone of the phone', async () => {
  const { picker } = await renderPicker('date', '2027-01-08');
  expect(picker.props.value).toEqual(new Date(2027, 0, 8));
});

it.each([
  ['date', '2027-01-08'],
  ['time', '23:30'],
])('confirms the %s that the Android dialog displayed', async (mode, expected) => {
  const { picker, onConfirm } = await renderPicker(mode, null);
  await fireEvent(picker, 'valueChange', {}, new Date(2027, 0, 8, 23, 30));
  expect(onConfirm).toHaveBeenCalledWith(expected);
});

it('confirms only the last selection on iOS, when Done is pressed', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { picker, onConfirm } = await renderPicker('time', '08:00');
  await fireEvent(picker, 'valueChange', {}, new Date(2027, 0, 8, 9, 0));
  await fireEvent(picker, 'valueChange', {}, new Date(2027, 0, 8, 9, 15));
  await pressButton('Done');
  expect(onConfirm.mock.calls).toEqual([['09:15']]);
});
