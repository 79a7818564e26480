import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../formActions';

/** Presses a source button of a MediaField and waits until the pick is added or refused. */
export async function addFiles(source: 'Take photo' | 'Choose from library' | 'Choose file') {
  await pressButton(source);
  await waitFor(() => expect(screen.queryByText('Getting your files ready…')).toBeNull());
}

export function takePhoto() {
  return addFiles('Take photo');
}
