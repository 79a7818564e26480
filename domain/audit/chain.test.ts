import { createHash } from 'node:crypto';
import { buildPendingEvent, buildPendingEvents } from '@/tests/support/builders/audit';
import { calculatePayloadHash, EMPTY_CHAIN_HEAD, linkEvents } from './chain';

function calculateNodeSha256(text) {
  return createHash('sha256').update(text, 'utf8').digest('hex');
}

describe('calculatePayloadHash', () => {
  it('hashes UTF-8 JSON with sorted keys and no whitespace', () => {
    const event = buildPendingEvent(1, { label: 'Muḓau', details: { minutes: 240, date: null } });
    const expectedJson =
      '{"action":"signOff.entry_approved","actorId":"pieter","entity":"logEntries",' +
      '"entityId":"entry-1","payload":{"actorName":"Pieter Botha",' +
      '"details":{"date":null,"minutes":240},"label":"Muḓau","reason":null,' +
      '"subject":{"fullName":"Thandi Mokoena","id":"thandi"}}}';
    expect(calculatePayloadHash(event)).toBe(calculateNodeSha256(expectedJson));
  });
});

describe('linkEvents', () => {
  const [firstEvent, secondEvent] = linkEvents(EMPTY_CHAIN_HEAD, buildPendingEvents(2));

  it('gives the first event sequenceNumber 1 and a prevHash of 64 zeros', () => {
    expect(firstEvent).toMatchObject({ sequenceNumber: 1, prevHash: '0'.repeat(64) });
  });

  it('links each event to the hash of the previous one', () => {
    expect(secondEvent).toMatchObject({ sequenceNumber: 2, prevHash: firstEvent.hash });
  });

  it('reproduces the example in docs/audit.md', () => {
    const event = buildPendingEvent(1, { label: 'Muḓau', details: { minutes: 240, date: null } });
    expect(linkEvents(EMPTY_CHAIN_HEAD, [event])[0].hash).toBe(
      '8979acc1dbb6829ac2df8668bb592885dc79f445a935b39f45bf1414be68c197',
    );
  });

  it('sets hash to SHA-256(prevHash + payloadHash + at)', () => {
    const text = `${secondEvent.prevHash}${secondEvent.payloadHash}2027-01-08T07:00:02.000Z`;
    expect(secondEvent.hash).toBe(calculateNodeSha256(text));
  });
});
