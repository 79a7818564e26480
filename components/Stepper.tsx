import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/config/theme';

import { Row } from './Row';
import { SectionHeader } from './SectionHeader';
import { Stack } from './Stack';
import { useTheme } from './useTheme';

interface StepperProps {
  steps: readonly string[];
  currentIndex: number;
}

export function Stepper({ steps, currentIndex }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack gap={spacing.tiny} aria-live="polite">
      <Row gap={6}>
        {steps.map((step, index) => (
          <View
            key={step}
            style={[
              styles.segment,
              { backgroundColor: index <= currentIndex ? colors.accent : colors.outline },
            ]}
          />
        ))}
      </Row>
      <SectionHeader
        title={steps[currentIndex] ?? ''}
        detail={t('common.form.step', { stepNumber: currentIndex + 1, stepCount: steps.length })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 6, borderRadius: radii.pill } });
