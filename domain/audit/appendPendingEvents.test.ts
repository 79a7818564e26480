import { SAMPLE_PROVIDER_ID } from '@/demo/sampleData/provider';
import { setDocument } from '@/domain/database/writes';
import { buildPendingEvent, buildPendingEvents } from '@/tests/support/builders/audit';
import { TestServer } from '@/tests/support/testServer';
import { appendPendingEvents } from './appendPendingEvents';
import { EMPTY_CHAIN_HEAD, linkEvents } from './chain';
import { buildChainQuery } from './queries';

let server;

beforeEach(() => {
  server = new TestServer();
});

function storePendingEvents(events) {
  return server.database.commitWrites(
    events.map((event) => setDocument('pendingAuditEvents', event)),
  );
}

function appendEvents() {
  return appendPendingEvents(server.database, SAMPLE_PROVIDER_ID);
}

function readChain() {
  return server.database.listDocuments(buildChainQuery());
}

describe('appendPendingEvents', () => {
  it('moves several batches of events into the chain in time order', async () => {
    const events = buildPendingEvents(100);
    await storePendingEvents(events);
    await appendEvents();
    expect(await readChain()).toEqual(linkEvents(EMPTY_CHAIN_HEAD, events));
    expect(await server.listDocuments('pendingAuditEvents')).toEqual([]);
  });

  it('appends each event once when 3 calls run concurrently', async () => {
    const events = buildPendingEvents(100);
    await storePendingEvents(events);
    await Promise.all([appendEvents(), appendEvents(), appendEvents()]);
    expect(await readChain()).toEqual(linkEvents(EMPTY_CHAIN_HEAD, events));
  });

  it('appends an event that was committed late after the newer ones', async () => {
    await storePendingEvents([buildPendingEvent(2)]);
    await appendEvents();
    await storePendingEvents([buildPendingEvent(1)]);
    await appendEvents();
    expect(await readChain()).toMatchObject([{ id: 'event-2' }, { id: 'event-1' }]);
  });

  it('returns the sequenceNumber and hash of the last event', async () => {
    await storePendingEvents(buildPendingEvents(3));
    const head = await appendEvents();
    expect(head).toEqual({ sequenceNumber: 3, hash: (await readChain()).at(-1).hash });
  });

  it('does not append the events of another provider', async () => {
    await storePendingEvents([{ ...buildPendingEvent(1), providerId: 'other-provider' }]);
    expect(await appendEvents()).toEqual(EMPTY_CHAIN_HEAD);
  });
});
