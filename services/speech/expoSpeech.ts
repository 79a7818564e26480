import * as Speech from 'expo-speech';
import { AppError } from '@/domain/common/errors';
import type { SpeechService } from './SpeechService';
import { splitIntoUtterances } from './splitIntoUtterances';

function speakUtterance(utterance: string, signal: AbortSignal): Promise<'done' | 'stopped'> {
  return new Promise((resolve, reject) => {
    Speech.speak(utterance, {
      // Android holds an utterance while its engine starts, and stop() does not discard that one.
      onStart() {
        if (signal.aborted) {
          void Speech.stop();
        }
      },
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: (error) =>
        reject(new AppError('learning.speech_unavailable', `speech engine failed: ${error}`)),
    });
  });
}

export const expoSpeech: SpeechService = {
  async speak(paragraphs, signal) {
    const utterances = paragraphs.flatMap((paragraph) =>
      splitIntoUtterances(paragraph, Speech.maxSpeechInputLength),
    );
    signal.addEventListener('abort', () => void Speech.stop(), { once: true });
    for (const utterance of utterances) {
      if (signal.aborted || (await speakUtterance(utterance, signal)) === 'stopped') {
        return;
      }
    }
  },
};
