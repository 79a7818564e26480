import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, selectOption } from '../formActions';
import { takePhoto } from './media';

export async function declareOwnWork() {
  await fireEvent.press(await screen.findByRole('checkbox', { name: /This is my own work/ }));
}

/** Starts on the Portfolio tab, and leaves the completed form open. */
export async function fillEvidenceForm({ title = 'Front pad replacement', photoCount = 1 } = {}) {
  await pressButton('Capture');
  for (let index = 0; index < photoCount; index += 1) {
    await takePhoto();
  }
  await fillField('Title', title);
  await selectOption('Module', 'PM-10 Brake systems');
  await selectOption('Task', 'Replace brake pads');
  await fillField('Description', 'Fitted new pads.');
  await declareOwnWork();
}

export function findEvidenceCard(title, detail) {
  return screen.findByRole('button', { name: new RegExp(`${title}.*${detail}`) });
}
