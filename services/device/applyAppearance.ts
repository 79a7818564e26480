import { Appearance } from 'react-native';

/** Makes the date picker, the keyboard and the system bars follow the app's own setting. */
export function applyAppearance(appearance: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
}
