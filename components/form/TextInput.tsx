import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { FieldFrame } from './FieldFrame';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { OutlinedInput, type OutlinedInputProps } from './OutlinedInput';

export type TextInputProps = OutlinedInputProps & FieldMessageProps & { isPassword?: boolean };

export function TextInput({
  errorMessage,
  hint,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps): ReactElement {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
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
    <FieldFrame isFocused={isFocused}>
      <OutlinedInput
        error={!!errorMessage}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...(isPassword && passwordProps)}
        {...inputProps}
      />
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </FieldFrame>
  );
}
