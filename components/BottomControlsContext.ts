import { createContext } from 'react';

/** Receives the height of the controls at the bottom of the focused screen, above the safe area. */
export const BottomControlsContext = createContext<((height: number) => void) | null>(null);
