import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Screen } from '@/components/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { DEMO_QR_CODE_PREFIX } from '@/demo/createDemoVerificationService';
import { extractVerifyCode, verificationRequestSchema } from '@/domain/credentials/verifyCode';
import { QrCodeCamera } from './QrCodeCamera';

type Refusal = 'foreignCode' | 'sampleCode' | 'demoMode';

function getRefusal(qrCodeText: string, isDemo: boolean): Refusal {
  if (isDemo) {
    return 'demoMode';
  }
  return qrCodeText.startsWith(DEMO_QR_CODE_PREFIX) ? 'sampleCode' : 'foreignCode';
}

/** Never opens a scanned URL: only a verifyCode that follows this app's own prefix is looked up. */
export function StatementScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isDemo } = useSession();
  const { haptics, verification } = useServices();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const { control, handleSubmit } = useZodForm(verificationRequestSchema, { verifyCode: '' });

  function openVerification({ verifyCode }: { verifyCode: string }): void {
    setRefusal(null);
    navigation.navigate('StatementVerification', { verifyCode });
  }

  function handleScan(qrCodeText: string): void {
    const verifyCode = extractVerifyCode(qrCodeText, verification.qrCodePrefix);
    if (verifyCode) {
      haptics.signalSelection();
      openVerification({ verifyCode });
    } else {
      setRefusal(getRefusal(qrCodeText, isDemo));
    }
  }

  return (
    <Screen
      title={t('credentials.scanner.title')}
      footer={
        <Button
          variant="secondary"
          label={t('credentials.scanner.submit')}
          onPress={handleSubmit(openVerification)}
        />
      }
    >
      {refusal && (
        <Banner
          tone="error"
          title={t('credentials.scanner.refusedTitle')}
          message={t(`credentials.scanner.${refusal}`)}
        />
      )}
      <QrCodeCamera onScan={handleScan} />
      <TextField
        control={control}
        name="verifyCode"
        label={t('credentials.scanner.code')}
        hint={t('credentials.scanner.codeHint')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => handleSubmit(openVerification)()}
      />
    </Screen>
  );
}
