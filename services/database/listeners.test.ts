import { REQUEST_TIMEOUT_MS } from '@/services/common/rejectAfterTimeout';
import { LISTENER_RESTART_DELAY_MS, waitForData, watchWithRestart } from './listeners';

let watch;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  unsubscribe = jest.fn();
  watch = jest.fn(() => unsubscribe);
});

afterEach(() => jest.useRealTimers());

const getCurrentListener = () => watch.mock.lastCall[0];

describe('watchWithRestart', () => {
  it('starts another listener after an error', () => {
    watchWithRestart(watch, { onData() {}, onError() {} });
    getCurrentListener().onError(new Error('resource-exhausted'));
    jest.advanceTimersByTime(LISTENER_RESTART_DELAY_MS);
    expect(watch).toHaveBeenCalledTimes(2);
  });

  it('starts no listener when onError unsubscribes', () => {
    const stopWatching = watchWithRestart(watch, { onData() {}, onError: () => stopWatching() });
    getCurrentListener().onError(new Error('permission-denied'));
    jest.advanceTimersByTime(LISTENER_RESTART_DELAY_MS);
    expect(watch).toHaveBeenCalledTimes(1);
  });
});

describe('waitForData', () => {
  it('resolves to the first expected data', async () => {
    const result = waitForData(watch, (count) => count > 1);
    [1, 2, 3].forEach((count) => getCurrentListener().onData(count));
    expect(await result).toBe(2);
  });

  it('rejects and unsubscribes after the request timeout', async () => {
    const result = waitForData(watch);
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    await expect(result).rejects.toMatchObject({ code: 'common.timeout' });
    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });
});
