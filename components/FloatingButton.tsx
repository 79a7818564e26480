import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows } from '@/config/theme';

import { Button, type Action } from './Button';

export const FLOATING_BUTTON_HEIGHT = 56;

/** Positioned by the screen frame that receives it as `floatingButton`. */
export function FloatingButton(action: Action): ReactElement {
  return <Button {...action} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: FLOATING_BUTTON_HEIGHT,
    borderRadius: radii.pill,
    boxShadow: shadows.primary,
  },
});
