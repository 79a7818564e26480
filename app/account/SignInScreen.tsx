import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguageChoice } from '@/app/settings/useLanguageChoice';
import { Button } from '@/components/Button';
import { HeroScreen } from '@/components/HeroScreen';
import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/config/theme';
import { SignInForm } from './SignInForm';
import type { SignInParamList } from './SignInParamList';

export function SignInScreen({ onStartDemo }: { onStartDemo: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<SignInParamList>>();
  const { languageName, chooseLanguage } = useLanguageChoice();
  return (
    <HeroScreen
      actions={
        <Touchable
          aria-label={t('settings.language')}
          aria-valuetext={languageName}
          onPress={chooseLanguage}
          style={styles.languageButton}
        >
          <Icon name="web" size={20} color="onHeader" />
          <Text variant="label" color="onHeader">
            {languageName}
          </Text>
          <Icon name="chevron-down" size={20} color="onHeader" />
        </Touchable>
      }
      hero={
        <Stack style={styles.brand}>
          <Logo />
          <Stack gap={2}>
            <Text variant="display" color="onHeader">
              {t('common.appName')}
            </Text>
            <Text color="onHeader">{t('account.tagline')}</Text>
          </Stack>
        </Stack>
      }
    >
      <Text role="heading" variant="title" style={styles.heading}>
        {t('account.signIn.title')}
      </Text>
      <SignInForm onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })} />
      <Button variant="secondary" label={t('demo.start')} onPress={onStartDemo} />
      <Stack gap={0} style={styles.footnote}>
        <Text variant="secondary" align="center">
          {t('account.signIn.accountHint')}
        </Text>
        <Button
          variant="text"
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Stack>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  languageButton: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
  },
  brand: { marginBottom: spacing.large },
  heading: { marginTop: spacing.small },
  footnote: { marginTop: spacing.small },
});
