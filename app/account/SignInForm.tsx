import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useErrorMessage } from '@/components/useErrorMessage';
import { spacing } from '@/config/theme';
import { useAuthStore } from '@/contexts/AuthContext';
import { useObservable } from '@/contexts/useObservable';
import { isTransientError } from '@/domain/common/errors';
import { emailSchema } from '@/domain/common/schemas';
import { EMAIL_INPUT_PROPS } from './emailInputProps';

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().check(z.minLength(1)),
});

export function SignInForm({
  onForgotPassword,
}: {
  onForgotPassword: (email: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const authStore = useAuthStore();
  const authState = useObservable(authStore);
  const signOutReason = authState.status === 'signedOut' ? authState.reason : null;
  const { control, handleSubmit, getValues, setFocus } = useZodForm(credentialsSchema, {
    email: '',
    password: '',
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: ({ email, password }: z.output<typeof credentialsSchema>) =>
      authStore.signIn(email, password),
  });
  const submitForm = handleSubmit((credentials) => mutate(credentials));
  return (
    <>
      {signOutReason && !error && !isPending && (
        <Banner tone="warning" message={getErrorMessage(signOutReason)} />
      )}
      <ErrorBanner
        title={t('account.signIn.error')}
        error={error}
        onRetry={isTransientError(error) ? submitForm : undefined}
      />
      <TextField
        control={control}
        name="email"
        label={t('account.email')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label={t('account.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        variant="text"
        label={t('account.signIn.forgotPassword')}
        onPress={() => onForgotPassword(getValues('email'))}
        style={styles.forgotPassword}
      />
      <Button label={t('account.signIn.title')} isLoading={isPending} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.gap },
});
