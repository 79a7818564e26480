import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ModalCountContext } from './ModalBackground';
import { useKeyboardOverlap } from './useKeyboardOverlap';

const MAX_MODAL_HEIGHT_RATIO = 0.85;

interface OverlayProps {
  /** Hides the screen behind the overlay from screen readers. */
  isModal?: boolean;
  children: ReactNode;
}

/** A percentage would not do: on iOS, Paper wraps a modal in a view of the modal's own height. */
export function useMaxModalHeight(): number {
  return (useSafeAreaFrame().height - useKeyboardOverlap()) * MAX_MODAL_HEIGHT_RATIO;
}

/** Hosts a dialog, sheet or snackbar in the part of the window that the keyboard leaves free. */
export function Overlay({ isModal = false, children }: OverlayProps): ReactElement {
  const keyboardOverlap = useKeyboardOverlap();
  const setModalCount = use(ModalCountContext);
  useEffect(() => {
    if (!isModal) return;
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [isModal, setModalCount]);
  return (
    <Portal>
      <View testID="overlay" style={[styles.fill, { marginBottom: keyboardOverlap }]}>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });
