import type { TextStyle } from 'react-native';

const lightColors = {
  brand: '#FF8A37',
  onBrand: '#111827',
  header: '#FF8A37',
  onHeader: '#111827',
  hero: '#1B365D',
  onHero: '#FFFFFF',
  onHeroSecondary: '#DBE6F7',
  heroAccent: '#FDBA74',
  primary: '#C2410C',
  onPrimary: '#FFFFFF',
  primaryFill: '#FFF4F0',
  /** For progress graphics only: its contrast is too low for text. */
  accent: '#FF6B35',
  accentSoft: '#FDBA74',
  figure: '#1B365D',
  onFigure: '#FFFFFF',
  figureFill: '#E7ECF5',
  background: '#F9FAFB',
  surface: '#FFFFFF',
  divider: '#EEF0F3',
  outline: '#D9DDE3',
  inputOutline: '#858E9D',
  text: '#111827',
  textSecondary: '#5B6472',
  neutral: '#374151',
  neutralFill: '#F1F2F4',
  success: '#047857',
  successFill: '#D1FAE5',
  error: '#B91C1C',
  errorFill: '#FEE2E2',
  errorSoft: '#FCA5A5',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  info: '#1D4ED8',
  infoFill: '#DBEAFE',
  inverse: '#374151',
  onInverse: '#FFFFFF',
  media: '#111827',
  onMedia: '#FFFFFF',
  qrForeground: '#1B365D',
  qrBackground: '#FFFFFF',
  backdrop: 'rgba(15, 22, 35, 0.55)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  header: '#1B365D',
  onHeader: '#FFFFFF',
  primary: '#FF8A37',
  onPrimary: '#111827',
  primaryFill: '#3A2416',
  accent: '#FF8A37',
  figure: '#DBE6F7',
  onFigure: '#111827',
  figureFill: '#24344F',
  background: '#0F1623',
  surface: '#1A2333',
  divider: '#2A3548',
  outline: '#3A475D',
  inputOutline: '#76839A',
  text: '#F3F4F6',
  textSecondary: '#A3ADBD',
  neutral: '#D1D5DB',
  neutralFill: '#2A3548',
  success: '#6EE7B7',
  successFill: '#0B3B2E',
  error: '#FCA5A5',
  errorFill: '#4A1616',
  warning: '#FCD34D',
  warningFill: '#42300A',
  info: '#93C5FD',
  infoFill: '#15305C',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** A text colour that has a matching `${tone}Fill` background. */
export type Tone = 'primary' | 'figure' | 'neutral' | 'success' | 'warning' | 'error' | 'info';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const spacing = { tiny: 4, small: 8, gap: 12, card: 16, gutter: 20, large: 24 } as const;

export const radii = { control: 12, card: 16, tabBar: 25, sheet: 30, pill: 999 } as const;

export const sizes = { button: 52, input: 54, touchTarget: 48 } as const;

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.06)',
  floating: '0 2px 12px rgba(17, 24, 39, 0.16)',
  primary: '0 6px 14px rgba(194, 65, 12, 0.3)',
} as const;

export const typography = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '700' },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  header: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
