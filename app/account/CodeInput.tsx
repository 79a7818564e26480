import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/useTheme';
import { radii, spacing } from '@/config/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input over a box per digit, so that paste and autofill fill the whole code. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View>
      <Row aria-hidden gap={spacing.small}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isNext = index === code.length;
          const outlineColor = isNext ? colors.figure : colors.inputOutline;
          return (
            <View
              key={index}
              style={[
                styles.box,
                {
                  backgroundColor: colors.surface,
                  borderWidth: isNext ? 2 : 1,
                  borderColor: hasError ? colors.error : outlineColor,
                },
              ]}
            >
              <Text variant="figure" color="figure" align="center" maxFontSizeMultiplier={1.4}>
                {code[index]}
              </Text>
            </View>
          );
        })}
      </Row>
      <TextInput
        aria-label={t('account.code.label')}
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        keyboardType="number-pad"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 60, justifyContent: 'center', borderRadius: radii.control },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
