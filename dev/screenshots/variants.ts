import type { Variant } from './types';

const TYPICAL_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

export const DEFAULT_VARIANT: Variant = {
  name: 'light-390',
  colorScheme: 'light',
  viewport: TYPICAL_PHONE,
};

export const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { name: 'dark-390', colorScheme: 'dark', viewport: TYPICAL_PHONE },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL_PHONE },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL_PHONE },
  { name: 'large-text', colorScheme: 'light', viewport: SMALL_PHONE, fontScale: 2 },
];
