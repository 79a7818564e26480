import { InfiniteQueryObserver } from '@tanstack/react-query';
import { createSampleEnrolment } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { buildLogEntriesQuery } from '@/domain/logbook/queries';
import { createListOptions, createPagedOptions } from '@/services/cache/queryOptions';
import { FaultyStorage } from '@/tests/simulation/support/FaultyStorage';
import { sleep } from '@/tests/simulation/support/sleep';
import { buildLogEntry } from '@/tests/support/builders/logbook';
import { createLearnerServices } from '@/tests/support/renderInSession';
import { createTestServer, NOW } from '@/tests/support/testServer';
import { UserSession } from './UserSession';

const { learner } = sampleUserByRole;
let server;
let services;
let session;

beforeEach(async () => {
  server = await createTestServer();
  jest.useFakeTimers();
  services = { ...createLearnerServices(server), storage: new FaultyStorage() };
  session = await UserSession.open(services, learner, () => {});
});

afterEach(() => {
  session.close();
  jest.useRealTimers();
});

async function runUntilIdle(task = undefined) {
  await Promise.all([task, jest.advanceTimersByTimeAsync(5_000)]);
}

function enqueueEntry() {
  const input = buildLogEntry({ task: 'Road test' });
  const operation = { type: 'command', name: 'submitLogEntry', input };
  return runUntilIdle(
    session.syncQueue.enqueue({ entityKind: 'logEntry', entityId: input.id, label: '', operation }),
  );
}

function openLogbook() {
  const query = buildLogEntriesQuery(createSampleEnrolment(learner, NOW));
  const observer = new InfiniteQueryObserver(
    session.queryClient,
    createPagedOptions(session.reader, query),
  );
  observer.subscribe(() => {});
  return {
    listTasks: () =>
      observer
        .getCurrentResult()
        .data.pages.flat()
        .map(({ task }) => task),
  };
}

async function restartSession() {
  session.close();
  session = await UserSession.open(services, learner, () => {});
}

describe('a confirmed item', () => {
  it('stays queued when the connection is lost before the open list reloads', async () => {
    await runUntilIdle(openLogbook());
    server.database.onCommit(() => services.connectivity.setState({ isConnected: false }));
    await enqueueEntry();
    expect(session.syncQueue.getValue()).toMatchObject([{ status: 'waiting' }]);
  });

  it('leaves the queue when the open list fails for another reason', async () => {
    await runUntilIdle(openLogbook());
    server.database.onCommit(() => (services.connectivity.serverState = 'failing'));
    await enqueueEntry();
    expect(session.syncQueue.getValue()).toEqual([]);
  });

  it('shows offline in a cached list that was closed when the item was sent', async () => {
    await runUntilIdle(openLogbook());
    await restartSession();
    await enqueueEntry();
    services.connectivity.setState({ isConnected: false });
    await restartSession();
    const logbook = openLogbook();
    await runUntilIdle();
    expect(logbook.listTasks()).toEqual(['Road test']);
  });

  it('shows in a list whose first load read the server before the item arrived', async () => {
    jest.spyOn(session.reader, 'listDocuments').mockReturnValueOnce(sleep(1_000).then(() => []));
    const logbook = openLogbook();
    await enqueueEntry();
    expect(logbook.listTasks()).toEqual(['Road test']);
  });
});

describe('full storage', () => {
  function cacheCollection(collection) {
    const options = createListOptions(session.reader, { collection, filters: [] });
    return runUntilIdle(session.queryClient.prefetchQuery(options));
  }

  beforeEach(async () => {
    await cacheCollection('modules');
    await cacheCollection('enrolments');
    services.storage.fillSpace();
  });

  it('accepts a queue item in place of cached data', async () => {
    await enqueueEntry();
    expect(await server.listDocuments('logEntries')).toHaveLength(1);
  });

  it('evicts only as much as a draft needs', async () => {
    await runUntilIdle(session.drafts.saveDraft('logEntry', buildLogEntry()));
    const cacheKeys = (await services.storage.getAllKeys()).filter((key) =>
      key.includes('values/'),
    );
    expect(cacheKeys).toEqual([expect.stringContaining('enrolments')]);
  });

  it('reports storage_full for a draft that is larger than the whole cache', async () => {
    const draft = buildLogEntry({ task: 'x'.repeat(100_000) });
    await expect(runUntilIdle(session.drafts.saveDraft('logEntry', draft))).rejects.toMatchObject({
      code: 'common.storage_full',
    });
  });
});
