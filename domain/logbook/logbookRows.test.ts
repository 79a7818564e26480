import { buildLogEntry } from '@/tests/support/builders/logbook';
import { calculatePendingMinutes, listLastWorkingDayRows, mergeLogbookRows } from './logbookRows';

const NO_LOCAL_ENTRIES = { drafts: [], queuedEntries: [] };

function buildQueuedEntry(input, syncStatus = 'waiting') {
  return { syncItemId: 'item', syncStatus, error: null, input };
}

describe('mergeLogbookRows', () => {
  const entry = buildLogEntry();

  it('shows an entry once when it is both queued and on the server', () => {
    const rows = mergeLogbookRows([{ ...entry, status: 'pending' }], {
      drafts: [],
      queuedEntries: [buildQueuedEntry(entry)],
    });
    expect(rows).toMatchObject([{ id: entry.id, status: 'pending' }]);
  });

  it('shows the queued correction of a rejected entry', () => {
    const queuedEntries = [buildQueuedEntry({ ...entry, endTime: '11:00' })];
    const rows = mergeLogbookRows([{ ...entry, status: 'rejected' }], {
      drafts: [],
      queuedEntries,
    });
    expect(rows).toMatchObject([{ status: 'waiting', minutes: 180 }]);
  });

  it('orders drafts among stored entries by date and time, newest first', () => {
    const storedEntries = [
      buildLogEntry({ id: 'oldest', date: '2027-01-05' }),
      buildLogEntry({ id: 'newest', startTime: '10:00' }),
    ];
    const rows = mergeLogbookRows(storedEntries, {
      drafts: [buildLogEntry({ id: 'draft' })],
      queuedEntries: [],
    });
    expect(rows.map((row) => row.id)).toEqual(['newest', 'draft', 'oldest']);
  });
});

describe('calculatePendingMinutes', () => {
  const entry = buildLogEntry();
  const summary = { enrolmentId: entry.enrolmentId, pendingMinutes: 60, pendingLogEntryIds: [] };

  it('adds a waiting entry', () => {
    expect(calculatePendingMinutes(summary, [buildQueuedEntry(entry)])).toBe(300);
  });

  it('does not add a waiting entry that the summary has counted', () => {
    expect(
      calculatePendingMinutes({ ...summary, pendingLogEntryIds: [entry.id] }, [
        buildQueuedEntry(entry),
      ]),
    ).toBe(60);
  });

  it('does not add a failed entry', () => {
    expect(calculatePendingMinutes(summary, [buildQueuedEntry(entry, 'failed')])).toBe(60);
  });

  it("does not add another enrolment's entry", () => {
    expect(
      calculatePendingMinutes(summary, [buildQueuedEntry({ ...entry, enrolmentId: 'other' })]),
    ).toBe(60);
  });
});

describe('listLastWorkingDayRows', () => {
  it('returns the counted entries of the latest earlier day, earliest first', () => {
    const rows = mergeLogbookRows(
      [
        buildLogEntry({ id: 'today', date: '2027-01-08', status: 'pending' }),
        buildLogEntry({ id: 'rejected', date: '2027-01-07', status: 'rejected' }),
        buildLogEntry({
          id: 'afternoon',
          date: '2027-01-06',
          startTime: '13:00',
          status: 'pending',
        }),
        buildLogEntry({ id: 'morning', date: '2027-01-06', status: 'approved' }),
        buildLogEntry({ id: 'older', date: '2027-01-05', status: 'approved' }),
      ],
      NO_LOCAL_ENTRIES,
    );
    expect(listLastWorkingDayRows(rows, '2027-01-08').map((row) => row.id)).toEqual([
      'morning',
      'afternoon',
    ]);
  });
});
