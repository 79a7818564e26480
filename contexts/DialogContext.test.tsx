import { act, screen } from '@testing-library/react-native';

import { chooseOption, fillField, pressDialogButton } from '@/tests/support/formActions';
import { renderComponentHook } from '@/tests/support/renderComponent';

import { useDialog } from './DialogContext';

const CONFIRM_OPTIONS = { title: 'Delete this entry?', confirmLabel: 'Delete' };
const PROMPT_OPTIONS = {
  title: 'Reject entry',
  label: 'Reason',
  confirmLabel: 'Reject',
  maxLength: 50,
};

async function openDialog(open) {
  const { result } = await renderComponentHook(useDialog);
  const onResult = jest.fn();
  await act(() => void open(result.current).then(onResult));
  return onResult;
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves confirm after %s with %s', async (label, expected) => {
  const onResult = await openDialog(({ confirm }) => confirm(CONFIRM_OPTIONS));
  await pressDialogButton(label);
  expect(onResult).toHaveBeenCalledWith(expected);
});

it('resolves prompt with the trimmed text', async () => {
  const onResult = await openDialog(({ prompt }) => prompt(PROMPT_OPTIONS));
  await fillField('Reason', ' Wrong date ');
  await pressDialogButton('Reject');
  expect(onResult).toHaveBeenCalledWith('Wrong date');
});

it('keeps a prompt open while its text is blank', async () => {
  const onResult = await openDialog(({ prompt }) => prompt(PROMPT_OPTIONS));
  await pressDialogButton('Reject');
  expect(await screen.findByText('This is required.')).toBeVisible();
  expect(onResult).not.toHaveBeenCalled();
});

it('resolves choose with the value of the pressed option', async () => {
  const onResult = await openDialog(({ choose }) =>
    choose({ title: 'Add', options: [{ value: 'camera', label: 'Take a photo' }] }),
  );
  await chooseOption('Take a photo');
  expect(onResult).toHaveBeenCalledWith('camera');
});

it('shows simultaneous dialogs in the order of their requests', async () => {
  const onResult = await openDialog(({ confirm }) =>
    Promise.all([confirm(CONFIRM_OPTIONS), confirm(CONFIRM_OPTIONS)]),
  );
  await pressDialogButton('Delete');
  await pressDialogButton('Cancel');
  expect(onResult).toHaveBeenCalledWith([true, false]);
});
