import { parse } from 'papaparse';
import type { ExportContext, ExportTask } from '@/app/exports/ExportTask';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { getDateBefore } from '@/demo/sampleData/steps';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { splitIntoBatches } from '@/domain/common/arrays';
import { createTimestamp } from '@/domain/common/time';
import { restrictReaderToProvider, type DocumentReader } from '@/domain/database/reader';
import type { User } from '@/domain/people/types';
import { FakeSharingService } from '../FakeSharingService';
import { NOW, type TestServer } from '../testServer';
import { buildLogEntry } from './logbook';

const { learner, mentor } = sampleUserByRole;
const { routineServices, driveTrainRepairs } = sampleModules;

/** Runs task as user and returns the file's content. A PDF's content is its HTML. */
export async function runExport(
  database: DocumentReader,
  user: User,
  task: ExportTask,
  overrides: Partial<ExportContext> = {},
) {
  const sharing = new FakeSharingService();
  const file = await task({
    user,
    reader: restrictReaderToProvider(database, user.providerId),
    readThumbnail: async () => null,
    sharing,
    now: NOW,
    isDemo: false,
    reportProgress: () => {},
    ...overrides,
  });
  return sharing.readFile(file);
}

/** Keeps the tabs of an escaped cell. */
export function parseCsv(content: Buffer) {
  const options = { delimiter: ',', header: true, skipEmptyLines: true };
  return parse<Record<string, string>>(content.toString('utf8'), options).data;
}

/** Submits and approves an entry of 7 h 45 on each of the entryCount days before yesterday. */
export async function addApprovedEntries(server: TestServer, entryCount: number) {
  const entries = Array.from({ length: entryCount }, (_, index) =>
    buildLogEntry({
      date: getDateBefore(NOW, entryCount + 1 - index),
      endTime: '16:15',
      breakMinutes: 30,
      task: `Job card ${index + 1}`,
      moduleId: [routineServices.id, driveTrainRepairs.id, null][index % 3],
    }),
  );
  await server.updateDocument('enrolments', getSampleEnrolmentId(learner), {
    startDate: entries[0].date,
  });
  for (const batch of splitIntoBatches(entries, 50)) {
    server.now = new Date(createTimestamp(batch.at(-1).date, '17:00'));
    for (const entry of batch) {
      await server.runCommand(learner, 'submitLogEntry', entry);
    }
    await server.runCommand(mentor, 'approveLogEntries', { entryIds: batch.map(({ id }) => id) });
  }
  server.now = NOW;
}
