import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '@/config/i18n';
import { useDialog } from '@/contexts/DialogContext';
import { useDevicePreferences } from '@/contexts/PreferencesContext';

interface LanguageChoice {
  /** The name of the language on screen, whether chosen or the phone's. */
  languageName: string;
  chooseLanguage: () => Promise<void>;
}

export function useLanguageChoice(): LanguageChoice {
  const { t } = useTranslation();
  const { choose } = useDialog();
  const [{ language }, updatePreferences] = useDevicePreferences();

  async function chooseLanguage(): Promise<void> {
    const choice = await choose<Language | 'system'>({
      title: t('settings.language'),
      selectedValue: language ?? 'system',
      options: [
        { value: 'system', label: t('settings.phoneLanguage') },
        ...LANGUAGES.map((value) => ({ value, label: t('settings.languageName', { lng: value }) })),
      ],
    });
    if (choice) updatePreferences({ language: choice === 'system' ? null : choice });
  }

  return { languageName: t('settings.languageName'), chooseLanguage };
}
