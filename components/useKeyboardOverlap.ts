import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/**
 * Returns the height of the part of the window that the keyboard covers. KeyboardAvoidingView is
 * not used because it ignores a keyboard that is already open when it mounts.
 */
export function useKeyboardOverlap(): number {
  const frame = useSafeAreaFrame();
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    const handleShow = (event: KeyboardEvent): void => setKeyboardTop(event.endCoordinates.screenY);
    const handleHide = (): void => setKeyboardTop(undefined);
    // Android sends no Will events, and a component can mount between a Will and its Did.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // iOS can report a keyboardTop of 0 when the user prefers cross-fade transitions.
  return keyboardTop ? Math.max(frame.y + frame.height - keyboardTop, 0) : 0;
}
