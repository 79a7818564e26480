import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { i18n, LANGUAGES, type Language } from '@/config/i18n';

/** Applies the chosen language or, without a choice, the first of the phone's that Khono has. */
export function useAppLanguage(chosenLanguage: Language | null): void {
  const [phoneLanguage = 'en'] = useLocales().flatMap((locale) =>
    LANGUAGES.filter((language) => language === locale.languageCode),
  );
  const language = chosenLanguage ?? phoneLanguage;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
