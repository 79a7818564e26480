import { notificationAsync, selectionAsync } from 'expo-haptics';
import { expoHaptics } from './Haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

it('signals a selection', () => {
  expoHaptics.signalSelection();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('signals success', () => {
  expoHaptics.signalSuccess();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
