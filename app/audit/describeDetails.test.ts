import { i18n } from '@/config/i18n';
import { removeDuplicates } from '@/domain/common/arrays';
import { createTestServerWithHistory } from '@/tests/support/testServer';
import { describeDetails } from './describeDetails';
import { describeAction } from './describeEvent';
import { RECORD_TYPES } from './recordTypes';

const { t } = i18n;

describe('describeDetails', () => {
  it.each([
    [{ date: '2027-01-07' }, 'Date', '7 Jan 2027'],
    [{ issuedAt: '2027-01-07T22:30:00.000Z' }, 'Issued', '8 Jan 2027, 00:30'],
    [{ minutes: 450 }, 'Time worked', '7\u00a0h\u00a030'],
    [{ outcome: 'not_yet_competent' }, 'Result', 'Not yet competent'],
    [{ previousRole: 'learner' }, 'Previous role', 'Apprentice'],
    [{ required: false }, 'Required', 'No'],
    [{ mentorNames: ['Pieter Botha', 'Bongani Cele'] }, 'Mentors', 'Pieter Botha, Bongani Cele'],
    [{ mutedNotificationKinds: [] }, 'Alerts turned off', 'None'],
    [{ comment: 'late' }, 'Comment', 'late'],
  ])('formats %j', (details, label, value) => {
    expect(describeDetails(t, details)).toMatchObject([{ rows: [{ label, value }] }]);
  });

  it('omits ids and empty values', () => {
    expect(describeDetails(t, { moduleId: 'km-01', moduleTitle: null, comment: '' })).toEqual([]);
  });

  it('gives each mark of a register a row', () => {
    const marks = [
      { enrolmentId: 'e1', previousStatus: 'absent', status: 'late', learnerName: 'Riaan Fourie' },
    ];
    expect(describeDetails(t, { marks })).toEqual([
      { title: 'Register', rows: [{ label: 'Riaan Fourie', value: 'Late · Before: Absent' }] },
    ]);
  });
});

describe('the events of the sample history', () => {
  let events;

  beforeAll(async () => {
    events = await (await createTestServerWithHistory()).listDocuments('auditEvents');
    expect(events).not.toHaveLength(0);
  });

  it('have a phrase for every action', () => {
    const unknownEvents = events.filter(
      (event) => describeAction(t, event) === t('audit.log.unknownAction'),
    );
    expect(removeDuplicates(unknownEvents.map((event) => event.action))).toEqual([]);
  });

  it('have a filter option for every entity', () => {
    const entities = removeDuplicates(events.map((event) => event.entity));
    expect(RECORD_TYPES).toEqual(expect.arrayContaining(entities));
  });

  it('have a label for every detail that is not an id or a hash', () => {
    const names = removeDuplicates(events.flatMap((event) => Object.keys(event.payload.details)));
    const visibleNames = names.filter((name) => !/(Ids?|Hashes|sha256)$/.test(name));
    expect(visibleNames.filter((name) => !i18n.exists(`audit.fields.${name}`))).toEqual([]);
  });

  it('show no enum value or ISO date', () => {
    const values = events
      .flatMap((event) => describeDetails(t, event.payload.details))
      .flatMap((section) => section.rows.map((row) => row.value));
    expect(values.filter((value) => /^[a-z_]+$|^\d{4}-\d\d-\d\d/.test(value))).toEqual([]);
  });
});
