import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { NotificationPreferences } from '@/app/notifications/NotificationPreferences';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useDialog } from '@/contexts/DialogContext';
import { useDevicePreferences, useUserPreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import { useLanguageChoice } from './useLanguageChoice';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { choose } = useDialog();
  const { role } = useSession().user;
  const { languageName, chooseLanguage } = useLanguageChoice();
  const [{ appearance }, updateDevicePreferences] = useDevicePreferences();
  const [{ uploadsOnWifiOnly }, updateUserPreferences] = useUserPreferences();

  async function chooseAppearance(): Promise<void> {
    const choice = await choose({
      title: t('settings.appearance'),
      selectedValue: appearance,
      options: APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) })),
    });
    if (choice) updateDevicePreferences({ appearance: choice });
  }

  return (
    <Screen title={t('settings.title')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="web" tone="figure" />}
          title={t('settings.language')}
          subtitle={languageName}
          onPress={chooseLanguage}
        />
        <ListRow
          leading={<IconTile icon="theme-light-dark" tone="figure" />}
          title={t('settings.appearance')}
          subtitle={t(`settings.appearances.${appearance}`)}
          onPress={chooseAppearance}
        />
        {role === 'learner' && (
          <SwitchRow
            leading={<IconTile icon="wifi" tone="figure" />}
            title={t('settings.wifiOnly')}
            subtitle={t('settings.wifiOnlyHint')}
            value={uploadsOnWifiOnly}
            onChange={(value) => updateUserPreferences({ uploadsOnWifiOnly: value })}
          />
        )}
      </RowGroup>
      <NotificationPreferences />
      <SectionHeader title={t('settings.about')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="shield-account-outline" tone="figure" />}
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <Text variant="caption" align="center">
        {t('common.appName')} {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
