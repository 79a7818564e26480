export interface SpeechService {
  /**
   * Reads paragraphs of any length aloud in the phone's default voice. Resolves at the end or when
   * signal aborts, and rejects with `learning.speech_unavailable` when the engine fails.
   */
  speak(paragraphs: readonly string[], signal: AbortSignal): Promise<void>;
}
