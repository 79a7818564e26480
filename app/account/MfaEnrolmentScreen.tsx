import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useAuthStore } from '@/contexts/AuthContext';
import type { SignInParamList } from './SignInParamList';
import { StepIntroduction } from './StepIntroduction';

export function MfaEnrolmentScreen({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<SignInParamList>>();
  const authStore = useAuthStore();
  return (
    <Screen
      title={t('account.twoStep')}
      onBack={() => void authStore.signOut()}
      footer={
        <Button
          label={t('account.enrolment.start')}
          onPress={() => navigation.navigate('SignInCode')}
        />
      }
    >
      <StepIntroduction
        icon="shield-lock-outline"
        title={t('account.enrolment.heading')}
        message={t('account.enrolment.message')}
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="email-outline" tone="figure" />}
          title={t('account.enrolment.emailStep')}
          subtitle={email}
        />
        <ListRow
          leading={<IconTile icon="dialpad" tone="figure" />}
          title={t('account.enrolment.codeStep')}
          subtitle={t('account.enrolment.codeStepDetail')}
        />
        <ListRow
          leading={<IconTile icon="repeat" tone="figure" />}
          title={t('account.enrolment.repeatStep')}
          subtitle={t('account.enrolment.repeatStepDetail')}
        />
      </RowGroup>
    </Screen>
  );
}
