import { MemoryStorage } from '@/demo/MemoryStorage';
import { AppError } from '@/domain/common/errors';
import { NOW, testRandom } from '@/tests/support/testServer';
import { SyncQueue } from './SyncQueue';

let storage;
let sendItem;
let onSessionError;

beforeEach(() => {
  jest.useFakeTimers();
  storage = new MemoryStorage();
  sendItem = jest.fn().mockResolvedValue();
  onSessionError = jest.fn();
});

afterEach(() => jest.useRealTimers());

async function startQueue(userId = 'user1') {
  const transport = { sendItem, getChannel: (item) => item.operation.type };
  const clock = { getNow: () => NOW };
  const queue = new SyncQueue({
    clock,
    random: testRandom,
    storage,
    userId,
    transport,
    onSessionError,
  });
  await queue.start();
  await jest.advanceTimersByTimeAsync(0);
  return queue;
}

async function enqueueItem(queue, label, { entityId = label, type = 'command' } = {}) {
  await queue.enqueue({ entityKind: 'logEntry', entityId, label, operation: { type } });
  await jest.advanceTimersByTimeAsync(0);
}

const createError = (code) => new AppError(code, code);
const listSentLabels = () => sendItem.mock.calls.map(([item]) => item.label);
const listQueuedLabels = (queue) => queue.getValue().map((item) => item.label);

describe('confirmation', () => {
  it('removes an item that the server confirms', async () => {
    const queue = await startQueue();
    await enqueueItem(queue, 'first');
    expect(listSentLabels()).toEqual(['first']);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('neither shows nor sends an item that could not be stored', async () => {
    const queue = await startQueue();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await expect(enqueueItem(queue, 'first')).rejects.toMatchObject({
      code: 'common.storage_full',
    });
    expect([...listQueuedLabels(queue), ...listSentLabels()]).toEqual([]);
  });
});

describe('transient errors', () => {
  it.each(['network', 'timeout', 'rate_limited', 'server'])(
    'retries after %s with the same id',
    async (name) => {
      sendItem.mockRejectedValueOnce(createError(`common.${name}`));
      const queue = await startQueue();
      await enqueueItem(queue, 'first');
      const [{ id }] = queue.getValue();
      await jest.advanceTimersByTimeAsync(1_000);
      expect(sendItem.mock.calls.map(([item]) => item.id)).toEqual([id, id]);
    },
  );

  it('doubles the delay after each failure', async () => {
    sendItem.mockRejectedValue(createError('common.network'));
    await enqueueItem(await startQueue(), 'first');
    await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 4_000 + 7_999);
    expect(sendItem).toHaveBeenCalledTimes(4);
  });

  it('ends the backoff on sendWaitingItems', async () => {
    sendItem.mockRejectedValueOnce(createError('common.network'));
    const queue = await startQueue();
    await enqueueItem(queue, 'first');
    queue.sendWaitingItems();
    expect(sendItem).toHaveBeenCalledTimes(2);
  });

  it("keeps an entity's items in order", async () => {
    sendItem.mockRejectedValueOnce(createError('common.network'));
    const queue = await startQueue();
    await enqueueItem(queue, 'first', { entityId: 'entry1' });
    await enqueueItem(queue, 'second', { entityId: 'entry1' });
    await jest.advanceTimersByTimeAsync(1_000);
    expect(listSentLabels()).toEqual(['first', 'first', 'second']);
  });

  it('sends a command while an upload is in progress', async () => {
    sendItem.mockReturnValueOnce(new Promise(() => {}));
    const queue = await startQueue();
    await enqueueItem(queue, 'video', { type: 'upload' });
    await enqueueItem(queue, 'entry');
    expect(listQueuedLabels(queue)).toEqual(['video']);
  });
});

describe('a refused item', () => {
  let queue;

  beforeEach(async () => {
    sendItem.mockRejectedValueOnce(createError('logbook.overlap'));
    queue = await startQueue();
    await enqueueItem(queue, 'refused', { entityId: 'entry1' });
  });

  it('keeps its content and the reason after a restart', async () => {
    queue.stop();
    expect((await startQueue()).getValue()).toMatchObject([
      { label: 'refused', status: 'failed', error: { code: 'logbook.overlap' } },
    ]);
  });

  it('blocks no other entity', async () => {
    await enqueueItem(queue, 'other');
    expect(listQueuedLabels(queue)).toEqual(['refused']);
  });

  it('is replaced by a correction with a new id', async () => {
    await enqueueItem(queue, 'correction', { entityId: 'entry1' });
    const [[refusedItem], [correction]] = sendItem.mock.calls;
    expect(correction.id).not.toBe(refusedItem.id);
    expect(queue.getValue()).toEqual([]);
  });

  it('is sent again on request', async () => {
    await queue.retryFailedItem(queue.getValue()[0].id);
    expect(listSentLabels()).toEqual(['refused', 'refused']);
  });

  it('can be discarded', async () => {
    await queue.discardItem(queue.getValue()[0].id);
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

describe('a 401 with 3 queued items', () => {
  beforeEach(async () => {
    sendItem.mockRejectedValue(createError('common.network'));
    const queue = await startQueue();
    for (const label of ['first', 'second', 'third']) {
      await enqueueItem(queue, label);
    }
    sendItem.mockRejectedValue(createError('common.unauthenticated'));
    await jest.advanceTimersByTimeAsync(60_000);
    sendItem.mockReset().mockResolvedValue();
  });

  it('ends the sign-in once', () => {
    expect(onSessionError).toHaveBeenCalledTimes(1);
  });

  it('sends the items after the same user signs in', async () => {
    await startQueue();
    expect(listSentLabels()).toEqual(['first', 'second', 'third']);
  });

  it('neither shows nor sends the items for another user', async () => {
    const queue = await startQueue('user2');
    expect([...listQueuedLabels(queue), ...listSentLabels()]).toEqual([]);
  });
});

describe('faulty storage', () => {
  it.each([
    ['is corrupt', '{"schemaVersion":1,"val'],
    ['a later release wrote', '{"schemaVersion":999,"value":{}}'],
  ])('does not overwrite an item that %s', async (_, json) => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await storage.setItem('queue/user1/1', json);
    await enqueueItem(await startQueue(), 'second');
    expect(await storage.getItem('queue/user1/1')).toBe(json);
  });

  it('resumes an upload from progress that could not be stored', async () => {
    sendItem.mockImplementationOnce(async ({ operation }, { saveOperation }) => {
      jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
      await saveOperation({ ...operation, confirmedOffset: 512 });
      throw createError('common.network');
    });
    await enqueueItem(await startQueue(), 'video', { type: 'upload' });
    await jest.advanceTimersByTimeAsync(1_000);
    expect(sendItem.mock.lastCall[0].operation.confirmedOffset).toBe(512);
  });
});
