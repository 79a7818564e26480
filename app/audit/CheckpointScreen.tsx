import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { checkpointSchema } from '@/domain/audit/schemas';
import type { Checkpoint } from '@/domain/audit/types';
import { IntegrityCheckStatus } from './IntegrityCheckStatus';
import { useIntegrityCheck } from './useIntegrityCheck';

export function CheckpointScreen(): ReactElement {
  const { t } = useTranslation();
  const check = useIntegrityCheck();
  const { control, handleSubmit } = useZodForm(checkpointSchema, { hash: '' });

  function startCheck(checkpoint: Checkpoint): void {
    Keyboard.dismiss();
    check.start(checkpoint);
  }

  return (
    <Screen
      title={t('audit.checkpoint.title')}
      footer={
        <Button
          label={t('audit.checkpoint.start')}
          isLoading={check.isRunning}
          onPress={handleSubmit(startCheck)}
        />
      }
    >
      <Stack aria-live="polite">
        {check.isIdle ? (
          <Text variant="secondary">{t('audit.checkpoint.instructions')}</Text>
        ) : (
          <IntegrityCheckStatus check={check} />
        )}
      </Stack>
      <NumberField control={control} name="sequenceNumber" label={t('audit.event.number')} />
      <TextField
        control={control}
        name="hash"
        label={t('audit.event.fingerprint')}
        hint={t('audit.checkpoint.fingerprintHint')}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
    </Screen>
  );
}
