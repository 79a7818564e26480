import { screen, within } from '@testing-library/react-native';
import { pressButton } from '../formActions';
import { takePhoto } from './media';

/** Starts on the learner's Home. */
export async function openDocuments() {
  await pressButton('Documents');
  await screen.findByText('Required');
}

/** Starts and ends on the Documents screen. */
export async function sendDocumentPhoto(typeName: string) {
  await pressButton(new RegExp(typeName));
  await takePhoto();
  await pressButton('Send for review');
}

export async function findDocumentRow(typeName: string) {
  return within(await screen.findByRole('button', { name: new RegExp(typeName) }));
}

/** Starts on the admin's Overview. */
export async function openDocumentReview(learnerName: string) {
  await pressButton(/Documents to verify/);
  await pressButton(new RegExp(learnerName));
}
