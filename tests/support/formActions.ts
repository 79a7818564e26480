import { fireEvent, screen, within } from '@testing-library/react-native';

import { PICKER_TEST_ID } from './TestDateTimePicker';

type Name = string | RegExp;

export async function pressButton(name: Name): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressDialogButton(name: Name): Promise<void> {
  const dialog = await screen.findByTestId('dialog');
  await fireEvent.press(within(dialog).getByRole('button', { name }));
}

export async function pressMenuItem(name: Name, menuName: Name = 'More options'): Promise<void> {
  await pressButton(menuName);
  await fireEvent.press(await screen.findByRole('menuitem', { name }));
}

export async function fillField(label: Name, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses a filter chip, a choice card or an option of the open sheet. */
export async function chooseOption(name: Name): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function selectOption(label: Name, optionName: Name): Promise<void> {
  await pressButton(label);
  await chooseOption(optionName);
}

/** Confirms value, 'YYYY-MM-DD' or 'HH:mm', in the picker that is open. */
export async function confirmDateTime(value: string): Promise<void> {
  await fireEvent.changeText(await screen.findByTestId(PICKER_TEST_ID), value);
}

export async function pickDateTime(label: Name, value: string): Promise<void> {
  await pressButton(label);
  await confirmDateTime(value);
}

export async function toggleSwitch(name: Name): Promise<void> {
  await fireEvent.press(await screen.findByRole('switch', { name }));
}
