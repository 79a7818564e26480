import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Screen } from '@/components/Screen';
import { useAuthStore } from '@/contexts/AuthContext';
import { emailSchema } from '@/domain/common/schemas';
import { EMAIL_INPUT_PROPS } from './emailInputProps';
import type { SignInParamList } from './SignInParamList';
import { StepIntroduction } from './StepIntroduction';

const resetSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  route,
  navigation,
}: NativeStackScreenProps<SignInParamList, 'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const authStore = useAuthStore();
  const { control, handleSubmit } = useZodForm(resetSchema, route.params);
  const request = useMutation({
    mutationFn: (email: string) => authStore.sendPasswordReset(email),
  });
  const submitForm = handleSubmit(({ email }) => request.mutate(email));

  if (request.isSuccess) {
    return (
      <Screen
        title={t('account.reset.title')}
        footer={<Button label={t('account.reset.backToSignIn')} onPress={navigation.goBack} />}
      >
        <StepIntroduction
          icon="email-check-outline"
          tone="success"
          title={t('account.checkEmail')}
          message={t('account.reset.sentMessage', { email: request.variables })}
        />
        <Banner tone="info" message={t('account.reset.staffHint')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('account.reset.title')}
      footer={
        <Button
          label={t('account.reset.send')}
          isLoading={request.isPending}
          onPress={submitForm}
        />
      }
    >
      <StepIntroduction
        icon="lock-reset"
        title={t('account.reset.heading')}
        message={t('account.reset.message')}
      />
      <ErrorBanner title={t('account.reset.error')} error={request.error} onRetry={submitForm} />
      <TextField
        control={control}
        name="email"
        label={t('account.email')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
