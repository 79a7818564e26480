import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

const FADE_DURATION_MS = 150;

/** Fades in a dialog, sheet or snackbar, in the part of the window that the keyboard leaves free. */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <FadeIn>{children}</FadeIn>
      </KeyboardAvoidingView>
    </Portal>
  );
}

function FadeIn({ children }: { children: ReactNode }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);
  return <Animated.View style={[styles.fill, { opacity }]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });
