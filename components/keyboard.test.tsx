import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { Overlay } from './Overlay';
import { Screen } from './Screen';

// The height of the frame in react-native-safe-area-context's mock.
const WINDOW_HEIGHT = 640;
const KEYBOARD_HEIGHT = 240;

function emitKeyboardEvent(name) {
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  return act(() => DeviceEventEmitter.emit(name, { endCoordinates }));
}

beforeEach(async () => {
  await renderComponent(<Screen title="Log hours" />);
  await emitKeyboardEvent('keyboardDidShow');
});

it('keeps a screen above the keyboard', () => {
  expect(screen.getByTestId('screenFrame')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

it('returns the space when the keyboard closes', async () => {
  await emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByTestId('screenFrame')).toHaveStyle({ paddingBottom: 0 });
});

it('keeps an overlay above a keyboard that was already open', async () => {
  await screen.rerender(<Overlay />);
  expect(screen.getByTestId('overlay')).toHaveStyle({ marginBottom: KEYBOARD_HEIGHT });
});
