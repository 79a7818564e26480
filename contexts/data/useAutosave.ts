import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

const AUTOSAVE_DELAY_MS = 500;

interface Autosave {
  /** Call before the form's draft is removed, so that a pending save does not restore it. */
  cancelPendingSave: () => void;
}

/** Saves a form shortly after it changes, and at once when it unmounts or the app loses focus. */
export function useAutosave<Values extends FieldValues>(
  { getValues, subscribe }: Pick<UseFormReturn<Values>, 'getValues' | 'subscribe'>,
  saveValues: (values: Values) => unknown,
): Autosave {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function cancelPendingSave(): void {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
  }

  const flushPendingSave = useEffectEvent(() => {
    if (timerRef.current !== undefined) {
      cancelPendingSave();
      saveValues(getValues());
    }
  });

  useEffect(() => {
    const unsubscribeFromForm = subscribe({
      formState: { values: true },
      callback() {
        timerRef.current =
          timerRef.current ?? setTimeout(() => flushPendingSave(), AUTOSAVE_DELAY_MS);
      },
    });
    const appStateSubscription = AppState.addEventListener('change', () => flushPendingSave());
    return () => {
      unsubscribeFromForm();
      appStateSubscription.remove();
      flushPendingSave();
    };
  }, [subscribe]);

  return { cancelPendingSave };
}
