import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '@/components/Stepper';

const STEPS = ['choose', 'check', 'run'] as const;

export function ImportStepper({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      steps={STEPS.map((name) => t(`import.steps.${name}`))}
      currentIndex={STEPS.indexOf(step)}
    />
  );
}
