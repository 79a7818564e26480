import { Linking } from 'react-native';
import { fillField, pressButton, pressDialogButton } from '../formActions';
import { renderApp } from '../renderApp';

/** Starts the app from the deep link `khono://${path}`. */
export function renderAppAtPath(path: string, options: Parameters<typeof renderApp>[0]) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`khono://${path}`);
  return renderApp(options);
}

/** From a cohort's sessions. The other fields keep their defaults. */
export async function fillNewSession({ title = 'Brake systems', venue = 'Workshop 2' } = {}) {
  await pressButton('Add session');
  await fillField('Title', title);
  await fillField('Venue', venue);
}

/** From the details of a session that does not repeat. */
export async function cancelOpenSession(reason: string) {
  await pressButton('Cancel session');
  await fillField('Reason', reason);
  await pressDialogButton('Confirm');
}
