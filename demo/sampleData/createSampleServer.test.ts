import { addCalendarDays, createTimestamp } from '@/domain/common/time';
import { testRandom } from '@/tests/support/testServer';
import { createSampleServer } from './createSampleServer';

const WEEK_DATES = Array.from({ length: 7 }, (_, index) => addCalendarDays('2027-02-26', index));
const TIMESTAMPS = WEEK_DATES.flatMap((date) => [
  createTimestamp(date, '00:05'),
  createTimestamp(date, '23:55'),
]);

describe('createSampleServer', () => {
  it.each(TIMESTAMPS)('builds a history that ends shortly before %s', async (timestamp) => {
    const { database } = await createSampleServer(new Date(timestamp), testRandom);
    const [latestEvent] = await database.listDocuments({
      collection: 'auditEvents',
      filters: [],
      orderBy: [['at', 'desc']],
      limit: 1,
    });
    const ageDays = (Date.parse(timestamp) - Date.parse(latestEvent.at)) / 86_400_000;
    expect(ageDays).toBeGreaterThanOrEqual(0);
    expect(ageDays).toBeLessThan(4);
  });
});
