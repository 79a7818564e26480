import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldMessage } from '@/components/form/FieldMessage';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useErrorMessage } from '@/components/useErrorMessage';
import { spacing } from '@/config/theme';
import { useAuthStore } from '@/contexts/AuthContext';
import { isTransientError } from '@/domain/common/errors';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { StepIntroduction } from './StepIntroduction';
import { useCodeRequest } from './useCodeRequest';

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function SignInCodeScreen({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const authStore = useAuthStore();
  const request = useCodeRequest();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode: string) => authStore.verifySignInCode(enteredCode),
    onError: (error) => {
      if (!isTransientError(error)) setCode('');
    },
  });
  const canRetry = isTransientError(verification.error);
  const isRefused = verification.isError && !canRetry;

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  function resendCode(): void {
    setCode('');
    verification.reset();
    request.requestCode();
  }

  return (
    <Screen
      title={t('account.twoStep')}
      onBack={() => void authStore.signOut()}
      footer={
        <Button
          label={t('account.code.verify')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <StepIntroduction
        icon="email-lock-outline"
        title={t('account.checkEmail')}
        message={t(request.isSent ? 'account.code.sent' : 'account.code.sending', { email })}
      />
      <ErrorBanner
        title={t('account.code.sendError')}
        error={request.error}
        onRetry={isTransientError(request.error) ? resendCode : undefined}
      />
      <FieldFrame isFocused gap={spacing.gap}>
        <CodeInput code={code} hasError={isRefused} onChange={changeCode} />
        {isRefused && <FieldMessage errorMessage={getErrorMessage(verification.error)} />}
      </FieldFrame>
      {canRetry && (
        <ErrorBanner
          title={t('account.code.verifyError')}
          error={verification.error}
          onRetry={() => verification.mutate(code)}
        />
      )}
      {request.resendAfterSeconds > 0 ? (
        <Text variant="secondary" align="center">
          {t('account.code.resendAfter', {
            countdown: formatCountdown(request.resendAfterSeconds),
          })}
        </Text>
      ) : (
        <Button
          variant="text"
          label={t('account.code.resend')}
          isLoading={request.isPending}
          onPress={resendCode}
        />
      )}
    </Screen>
  );
}
