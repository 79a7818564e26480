import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { Lesson } from '@/domain/learning/types';
import { listSpokenParagraphs } from './listSpokenParagraphs';

interface ReadAloud {
  isReading: boolean;
  toggleReading: () => void;
}

/** Reading stops when the screen loses focus or unmounts. */
export function useReadAloud({ title, body }: Lesson): ReadAloud {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { showError } = useSnackbar();
  const isFocused = useIsFocused();
  const [activeController, setActiveController] = useState<AbortController | null>(null);
  useEffect(() => () => activeController?.abort(), [activeController, isFocused]);

  async function startReading(): Promise<void> {
    const controller = new AbortController();
    setActiveController(controller);
    await speech
      .speak([title, ...listSpokenParagraphs(body)], controller.signal)
      .catch((error) => showError({ title: t('learning.lesson.readAloudError'), error }));
    setActiveController((current) => (current === controller ? null : current));
  }

  return {
    isReading: activeController !== null,
    toggleReading: () => (activeController ? setActiveController(null) : void startReading()),
  };
}
