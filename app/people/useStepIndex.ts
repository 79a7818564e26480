import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** The current step of a form. After the first step, every kind of Back returns to the previous one. */
export function useStepIndex(): [number, (stepIndex: number) => void] {
  const navigation = useAppNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setStepIndex(stepIndex - 1);
    } else {
      navigation.dispatch(action);
    }
  });
  return [stepIndex, setStepIndex];
}
