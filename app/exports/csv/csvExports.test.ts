import { sampleCohort } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { sumBy } from '@/domain/common/arrays';
import { parseCsv, runExport } from '@/tests/support/builders/exports';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { addLearners } from '@/tests/support/builders/schedule';
import { createTestServer, createTestServerWithHistory } from '@/tests/support/testServer';
import { exportCohortAttendance } from './exportCohortAttendance';
import { exportCohortHours } from './exportCohortHours';
import { exportCohortProgress } from './exportCohortProgress';

const { admin } = sampleUserByRole;

function runCohortExport(server, exportCohort) {
  return runExport(server.database, admin, (context) => exportCohort(sampleCohort, context));
}

async function readRows(server, exportCohort) {
  return parseCsv(await runCohortExport(server, exportCohort));
}

describe('exportCohortProgress', () => {
  it('starts with the UTF-8 byte order mark', async () => {
    const content = await runCohortExport(await createTestServer(), exportCohortProgress);
    expect([...content.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it("gives each learner's figures", async () => {
    expect(
      await readRows(await createTestServerWithHistory(), exportCohortProgress),
    ).toContainEqual(
      expect.objectContaining({
        Learner: 'Renée van der Westhuizen',
        Status: 'Active',
        'Credits earned': '43',
        'Credits required': '130',
      }),
    );
  });

  it('keeps the leading zero of an identity number beyond the first 30 learners', async () => {
    const server = await createTestServer();
    const { id, providerId } = (await addLearners(server, 40)).at(-1);
    await server.setDocument('userIdentities', { id, providerId, identityNumber: '0501015800083' });
    const rows = await readRows(server, exportCohortProgress);
    expect(rows.map((row) => row['ID or passport number'])).toEqual([
      ...Array(47).fill(''),
      '\t0501015800083',
    ]);
  });
});

describe('exportCohortAttendance', () => {
  it('has one row for each attendance record', async () => {
    const server = await createTestServerWithHistory();
    const records = await server.listDocuments('attendanceRecords');
    expect(records.length).toBeGreaterThan(30);
    expect(await readRows(server, exportCohortAttendance)).toHaveLength(records.length);
  });
});

describe('exportCohortHours', () => {
  it('has approved minutes equal to those of the progress summaries', async () => {
    const server = await createTestServerWithHistory();
    const rows = await readRows(server, exportCohortHours);
    const approvedRows = rows.filter((row) => row.Status === 'Approved');
    expect(sumBy(approvedRows, (row) => Number(row['Minutes worked']))).toBe(
      sumBy(await server.listDocuments('progressSummaries'), (summary) => summary.approvedMinutes),
    );
  });

  it('keeps a task with a formula and a line break as the text of one cell', async () => {
    const server = await createTestServer();
    await submitTestEntry(server, { task: '=1+1\nSecond line' });
    expect(await readRows(server, exportCohortHours)).toMatchObject([
      { Task: '\t=1+1\nSecond line', Workplace: 'Eastgate Truck Centre' },
    ]);
  });
});
