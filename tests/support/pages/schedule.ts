import { Linking } from 'react-native';
import { fillField, pressButton } from '../formActions';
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
