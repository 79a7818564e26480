import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { Stack } from '../Stack';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { OutlinedInput, type OutlinedInputProps } from './OutlinedInput';

export type TextInputProps = OutlinedInputProps & FieldMessageProps & { isPassword?: boolean };

export function TextInput({
  errorMessage,
  hint,
  isPassword = false,
  ...inputProps
}: TextInputProps): ReactElement {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordProps: Partial<OutlinedInputProps> = {
    secureTextEntry: !isPasswordVisible,
    autoCapitalize: 'none',
    autoCorrect: false,
    right: (
      <PaperTextInput.Icon
        icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
        accessibilityLabel={t(
          isPasswordVisible ? 'common.form.hidePassword' : 'common.form.showPassword',
        )}
        forceTextInputFocus={false}
        onPress={() => setIsPasswordVisible(!isPasswordVisible)}
      />
    ),
  };
  return (
    <Stack gap={6}>
      <OutlinedInput error={!!errorMessage} {...(isPassword && passwordProps)} {...inputProps} />
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </Stack>
  );
}
