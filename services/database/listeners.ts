import type { Unsubscribe } from '@/domain/common/types';
import { rejectAfterTimeout } from '@/services/common/rejectAfterTimeout';
import type { DataListener } from './Database';

export type Watch<Data> = (listener: DataListener<Data>) => Unsubscribe;

export const LISTENER_RESTART_DELAY_MS = 30_000;

/** Firestore ends a listener at its first error. This reports the error and starts another. */
export function watchWithRestart<Data>(
  watch: Watch<Data>,
  listener: DataListener<Data>,
): Unsubscribe {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe;

  function startListener(): void {
    unsubscribe = watch({
      onData: listener.onData,
      onError(error) {
        restartTimer = setTimeout(startListener, LISTENER_RESTART_DELAY_MS);
        listener.onError(error);
      },
    });
  }

  startListener();
  return () => {
    clearTimeout(restartTimer);
    unsubscribe();
  };
}

/**
 * Resolves to the first data that isExpected accepts. It waits for the whole request timeout,
 * whereas Firestore rejects a read once a connection has taken 10 s to open.
 */
export async function waitForData<Data>(
  watch: Watch<Data>,
  isExpected: (data: Data) => boolean = () => true,
): Promise<Data> {
  let unsubscribe: Unsubscribe | undefined;
  const expectedData = new Promise<Data>((resolve, reject) => {
    unsubscribe = watch({
      onData(data) {
        if (isExpected(data)) {
          resolve(data);
        }
      },
      onError: reject,
    });
  });
  try {
    return await rejectAfterTimeout(expectedData);
  } finally {
    unsubscribe?.();
  }
}
