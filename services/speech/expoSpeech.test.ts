import * as Speech from 'expo-speech';
import { expoSpeech } from './expoSpeech';

jest.mock('expo-speech', () => ({ maxSpeechInputLength: 40, speak: jest.fn(), stop: jest.fn() }));

let controller;

beforeEach(() => {
  jest.resetAllMocks();
  controller = new AbortController();
  Speech.speak.mockImplementation((_text, options) => options.onDone());
});

function listUtterances() {
  return Speech.speak.mock.calls.map(([text]) => text);
}

describe('expoSpeech', () => {
  it('speaks the paragraphs in order', async () => {
    await expoSpeech.speak(['Brakes', 'Chock the wheels.'], controller.signal);
    expect(listUtterances()).toEqual(['Brakes', 'Chock the wheels.']);
  });

  it.each([
    ['a sentence', ['Chock the wheels.', 'Lift at the jacking point only.']],
    ['a word', ['Chock the wheels and then lift at the', 'jacking point']],
  ])('splits a paragraph over maxSpeechInputLength after %s', async (_, parts) => {
    await expoSpeech.speak([parts.join(' ')], controller.signal);
    expect(listUtterances()).toEqual(parts);
  });

  it('splits text without spaces at maxSpeechInputLength', async () => {
    await expoSpeech.speak(['a'.repeat(90)], controller.signal);
    expect(listUtterances().map((text) => text.length)).toEqual([40, 40, 10]);
  });

  it('speaks no further paragraph after signal aborts', async () => {
    Speech.speak.mockImplementation((_text, options) =>
      Speech.stop.mockImplementation(options.onStopped),
    );
    const reading = expoSpeech.speak(['First', 'Second'], controller.signal);
    controller.abort();
    await reading;
    expect(listUtterances()).toEqual(['First']);
  });

  it('stops an utterance that starts after signal aborted', () => {
    Speech.speak.mockImplementation(() => {});
    void expoSpeech.speak(['First'], controller.signal);
    controller.abort();
    Speech.speak.mock.lastCall[1].onStart();
    expect(Speech.stop).toHaveBeenCalledTimes(2);
  });

  it('rejects with learning.speech_unavailable when the engine fails', async () => {
    Speech.speak.mockImplementation((_text, options) => options.onError(new Error()));
    await expect(expoSpeech.speak(['First'], controller.signal)).rejects.toMatchObject({
      code: 'learning.speech_unavailable',
    });
  });
});
