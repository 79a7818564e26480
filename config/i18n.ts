import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { afrikaansMessages } from '@/locales/af';
import { englishMessages } from '@/locales/en';
import { zuluMessages } from '@/locales/zu';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

export const LANGUAGES = ['en', 'zu', 'af'] as const;
export type Language = (typeof LANGUAGES)[number];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: englishMessages },
    zu: { translation: zuluMessages },
    af: { translation: afrikaansMessages },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text; HTML templates escape their own values.
  interpolation: { escapeValue: false },
});
