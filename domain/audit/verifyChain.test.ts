import { SAMPLE_PROVIDER_ID } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { deleteDocument } from '@/domain/database/writes';
import {
  buildChainWrites,
  buildPendingEvent,
  buildPendingEvents,
} from '@/tests/support/builders/audit';
import { createTestServerWithHistory, TestServer } from '@/tests/support/testServer';
import { appendPendingEvents } from './appendPendingEvents';
import { linkEvents, readChainHead } from './chain';
import { verifyChain } from './verifyChain';
import { SEGMENT_SIZE, verifyChainSegment } from './verifyChainSegment';

const { admin, assessor } = sampleUserByRole;
let server;

beforeEach(async () => {
  server = new TestServer();
  await storeChain(buildPendingEvents(5));
});

function storeChain(pendingEvents) {
  return server.database.commitWrites(buildChainWrites(pendingEvents));
}

function verifyAsAdmin(checkpoint = null, onProgress = undefined) {
  const verifySegment = (request) => verifyChainSegment(server.database, admin, request);
  return verifyChain(verifySegment, checkpoint, onProgress);
}

async function findBreak(checkpoint = null) {
  return (await verifyAsAdmin(checkpoint)).chainBreak;
}

function getEvent(eventNumber) {
  return server.getDocument('auditEvents', `event-${eventNumber}`);
}

function updateEvent(eventNumber, fields) {
  return server.updateDocument('auditEvents', `event-${eventNumber}`, fields);
}

function deleteEvent(eventNumber) {
  return server.database.commitWrites([deleteDocument('auditEvents', `event-${eventNumber}`)]);
}

/** Stores pendingEvent with valid hashes after the given event, and changes nothing else. */
async function forgeEventAfter(eventNumber, pendingEvent) {
  const [forgedEvent] = linkEvents(await getEvent(eventNumber), [pendingEvent]);
  await server.setDocument('auditEvents', forgedEvent);
}

describe('an intact chain', () => {
  it('reports the number of events', async () => {
    expect(await verifyAsAdmin()).toEqual({ status: 'intact', verifiedCount: 5 });
  });

  it('can be empty', async () => {
    server = new TestServer();
    expect(await verifyAsAdmin()).toEqual({ status: 'intact', verifiedCount: 0 });
  });

  it('includes the events that were still pending', async () => {
    await server.setDocument('pendingAuditEvents', buildPendingEvent(6));
    expect(await verifyAsAdmin()).toEqual({ status: 'intact', verifiedCount: 6 });
  });

  it('can grow between the read of its head and the read of its events', async () => {
    const { database } = server;
    const listDocuments = database.listDocuments.bind(database);
    jest.spyOn(database, 'listDocuments').mockImplementation(async (query) => {
      if (query.collection === 'auditEvents') {
        await server.setDocument('pendingAuditEvents', buildPendingEvent(6));
        await appendPendingEvents(database, SAMPLE_PROVIDER_ID);
      }
      return listDocuments(query);
    });
    expect(await verifyAsAdmin()).toEqual({ status: 'intact', verifiedCount: 6 });
  });

  it('continues after a segment that ends at the event of a 200-character commandId', async () => {
    const pendingEvents = buildPendingEvents(SEGMENT_SIZE + 1);
    pendingEvents[SEGMENT_SIZE - 1].id = `${admin.id}_${'x'.repeat(200)}_0`;
    await storeChain(pendingEvents);
    expect(await verifyAsAdmin()).toEqual({ status: 'intact', verifiedCount: SEGMENT_SIZE + 1 });
  });

  it('reports progress after each segment', async () => {
    const totalCount = 2 * SEGMENT_SIZE + 1;
    await storeChain(buildPendingEvents(totalCount));
    const onProgress = jest.fn();
    await verifyAsAdmin(null, onProgress);
    expect(onProgress.mock.calls.flat()).toEqual([
      { verifiedCount: SEGMENT_SIZE, totalCount },
      { verifiedCount: 2 * SEGMENT_SIZE, totalCount },
    ]);
  });

  it('results from the commands and owner writes of the sample history', async () => {
    server = await createTestServerWithHistory();
    expect((await verifyAsAdmin()).status).toBe('intact');
  });

  it('cannot be verified by another role', async () => {
    const request = { cursor: null, checkpoint: null };
    await expect(verifyChainSegment(server.database, assessor, request)).rejects.toMatchObject({
      code: 'common.permission_denied',
    });
  });
});

describe('a broken chain', () => {
  it.each([
    ['payload', buildPendingEvent(3, { details: { minutes: 480 } }).payload],
    ['payload', null],
    ['actorId', admin.id],
    ['action', 'signOff.entry_rejected'],
    ['entity', 'evidence'],
    ['entityId', 'another-entry'],
    ['at', '2026-01-01T00:00:00.000Z'],
    ['personIds', []],
    ['prevHash', 'f'.repeat(64)],
    ['hash', 'f'.repeat(64)],
  ])('flags the event whose %s was changed', async (field, value) => {
    await updateEvent(3, { [field]: value });
    expect(await findBreak()).toEqual({ kind: 'altered', sequenceNumber: 3, eventId: 'event-3' });
  });

  it('reports only the first of two breaks', async () => {
    await updateEvent(4, { actorId: admin.id });
    await updateEvent(2, { actorId: admin.id });
    expect((await findBreak()).sequenceNumber).toBe(2);
  });

  it('flags the first event of a later segment', async () => {
    await storeChain(buildPendingEvents(SEGMENT_SIZE + 1));
    await updateEvent(SEGMENT_SIZE + 1, { actorId: admin.id });
    expect((await findBreak()).sequenceNumber).toBe(SEGMENT_SIZE + 1);
  });

  it.each([
    ['first', 1, 'event-2'],
    ['middle', 3, 'event-4'],
    ['last', 5, 'event-4'],
  ])('reports a deleted %s event with its neighbour', async (_, sequenceNumber, eventId) => {
    await deleteEvent(sequenceNumber);
    expect(await findBreak()).toEqual({ kind: 'missing', sequenceNumber, eventId });
  });

  it('reports a deleted last event after later events were appended', async () => {
    await deleteEvent(5);
    await server.setDocument('pendingAuditEvents', buildPendingEvent(6));
    expect(await findBreak()).toMatchObject({ kind: 'missing', sequenceNumber: 5 });
  });

  it('flags two events whose sequence numbers were swapped', async () => {
    await updateEvent(2, { sequenceNumber: 3 });
    await updateEvent(3, { sequenceNumber: 2 });
    expect(await findBreak()).toEqual({
      kind: 'out_of_order',
      sequenceNumber: 2,
      eventId: 'event-3',
    });
  });

  it('flags the successor of an event that was replaced with valid hashes', async () => {
    await forgeEventAfter(2, buildPendingEvent(3, { label: 'Forged' }));
    expect(await findBreak()).toMatchObject({ kind: 'out_of_order', eventId: 'event-4' });
  });

  it('flags a last event that was replaced with valid hashes', async () => {
    await forgeEventAfter(4, buildPendingEvent(5, { label: 'Forged' }));
    expect(await findBreak()).toMatchObject({ kind: 'altered', eventId: 'event-5' });
  });

  it.each([2, 5])('flags an event that was inserted after event %d', async (eventNumber) => {
    await forgeEventAfter(eventNumber, buildPendingEvent(9));
    expect(await findBreak()).toMatchObject({ kind: 'out_of_order', eventId: 'event-9' });
  });
});

describe('a checkpoint', () => {
  let checkpoint;

  beforeEach(async () => {
    checkpoint = await readChainHead(server.database, SAMPLE_PROVIDER_ID);
  });

  it('matches a chain that has grown since', async () => {
    await storeChain(buildPendingEvents(8));
    expect(await verifyAsAdmin(checkpoint)).toEqual({ status: 'intact', verifiedCount: 8 });
  });

  it('matches when its hash has capitals and a line break', async () => {
    const hash = ` ${checkpoint.hash.slice(0, 32)}\n${checkpoint.hash.slice(32)}`.toUpperCase();
    expect((await verifyAsAdmin({ ...checkpoint, hash })).status).toBe('intact');
  });

  it('exposes a chain that was rewritten whole', async () => {
    await storeChain(buildPendingEvents(5).with(1, buildPendingEvent(2, { label: 'Forged' })));
    expect(await findBreak()).toBeUndefined();
    expect(await findBreak(checkpoint)).toMatchObject({
      kind: 'checkpoint_mismatch',
      sequenceNumber: 5,
    });
  });

  it('exposes a chain that was shortened together with its head', async () => {
    await deleteEvent(5);
    await storeChain(buildPendingEvents(4));
    expect(await findBreak()).toBeUndefined();
    expect(await findBreak(checkpoint)).toMatchObject({
      kind: 'checkpoint_mismatch',
      sequenceNumber: 5,
    });
  });
});
