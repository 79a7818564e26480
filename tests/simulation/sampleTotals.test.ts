import { createTestServerWithHistory } from '@/tests/support/testServer';
import { expectTotalsMatchRecords } from './support/totals';

describe('the sample data set', () => {
  it('has totals that equal a recomputation from its records', async () => {
    await expectTotalsMatchRecords(await createTestServerWithHistory());
  });
});
