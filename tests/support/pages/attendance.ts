import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressDialogButton } from '../formActions';

type Learner = { fullName: string };

export function openRegister() {
  return pressButton(/Take register/);
}

export function markRestPresent() {
  return pressButton('Mark the rest present');
}

export function tapLearner({ fullName }: Learner) {
  return pressButton(new RegExp(`^${fullName},`));
}

export function findMark({ fullName }: Learner, statusLabel: string) {
  return screen.findByLabelText(new RegExp(`^${fullName}, ${statusLabel}`));
}

export async function submitRegister() {
  await pressButton('Submit register');
  await pressDialogButton('Submit');
}

export async function saveRegisterEdit(reason: string) {
  await pressButton('Save changes');
  await fillField('Reason', reason);
  await pressDialogButton('Save');
}

/** From the learner's Home. */
export function openAttendance() {
  return pressButton(/Attendance/);
}

export function waitForRegisterPrefetch() {
  return screen.findByText('Registers for the next 7 days work offline.');
}
