import { screen } from '@testing-library/react-native';
import { fillField, pickDateTime, pressButton } from '../formActions';
import { openTab } from '../renderApp';

/** Opens the form from the Logbook tab and fills in an entry for today. */
export async function fillNewEntry({
  startTime = '08:00',
  endTime = '12:00',
  task = 'Road test',
} = {}) {
  await openTab('Logbook');
  await pressButton('Log hours');
  await pickDateTime('Start', startTime);
  await pickDateTime('End', endTime);
  await fillField('Task', task);
}

export async function sendNewEntry(entry = {}) {
  await fillNewEntry(entry);
  await pressButton('Send to mentor');
}

export function findEntryRow(task: string, statusLabel: string) {
  return screen.findByRole('button', { name: new RegExp(`${task}.*${statusLabel}`) });
}

export async function openEntry(task: string) {
  await openTab('Logbook');
  await pressButton(new RegExp(task));
}

/** Finds Home's card by its approved hours. */
export function findApprovedHours(hours: number) {
  return screen.findByText(new RegExp(`^${hours} of .* h approved$`));
}
