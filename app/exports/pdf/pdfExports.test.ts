import { createSampleEnrolment } from '@/demo/sampleData/enrolments';
import { sampleCohort } from '@/demo/sampleData/provider';
import { sampleUserByRole, secondSampleMentor } from '@/demo/sampleData/users';
import { addApprovedEntries, runExport } from '@/tests/support/builders/exports';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { acceptEvidence, returnEvidence, submitEvidence } from '@/tests/support/builders/portfolio';
import {
  addFacilitator,
  buildMarks,
  scheduleSession,
  SESSION_ID,
  submitMarks,
} from '@/tests/support/builders/schedule';
import { getHtmlText } from '@/tests/support/getHtmlText';
import { createTestServer, NOW } from '@/tests/support/testServer';
import { exportLogbook } from './exportLogbook';
import { exportPortfolio } from './exportPortfolio';
import { exportRegister } from './exportRegister';

const { admin, facilitator, learner, mentor } = sampleUserByRole;
const enrolment = createSampleEnrolment(learner, NOW);
let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function readPdfText(user, task, overrides = {}) {
  return getHtmlText(await runExport(server.database, user, task, overrides));
}

describe('exportLogbook', () => {
  function readLogbook(user = learner, overrides = {}) {
    return readPdfText(user, (context) => exportLogbook(enrolment, context), overrides);
  }

  async function addApprovedEntry(overrides = {}) {
    const entry = await submitTestEntry(server, overrides);
    await server.runCommand(mentor, 'approveLogEntries', { entryIds: [entry.id] });
    return entry;
  }

  it('says who signed an entry and when', async () => {
    await addApprovedEntry();
    expect(await readLogbook()).toContain(
      '7 Jan 2027 08:00 – 12:00 Replaced a fuel filter Eastgate Truck Centre Pieter Botha 8 Jan 2027, 09:00 4 h',
    );
  });

  it('totals the entries of each module', async () => {
    await addApprovedEntries(server, 4);
    expect(await readLogbook()).toContain('Routine services 2 15 h 30');
  });

  it('totals pending entries without listing them', async () => {
    await addApprovedEntry();
    await submitTestEntry(server, { date: '2027-01-06', endTime: '10:00', task: 'Unsigned task' });
    const text = await readLogbook();
    expect(text).toContain('2 Hours pending');
    expect(text).not.toContain('Unsigned task');
  });

  it('gives a mentor only the entries that they approved', async () => {
    await addApprovedEntry();
    const otherEntry = await addApprovedEntry({ date: '2027-01-06', task: 'Other mentor task' });
    await server.updateDocument('logEntries', otherEntry.id, { mentorId: secondSampleMentor.id });
    const text = await readLogbook(mentor);
    expect(text).toContain('4 Hours approved');
    expect(text).not.toContain('Other mentor task');
  });

  it('keeps accents and escapes markup', async () => {
    await addApprovedEntry({ task: '<b>Helped Tšhego Muḓau</b>' });
    expect(await readLogbook()).toContain('&lt;b&gt;Helped Tšhego Muḓau&lt;/b&gt;');
  });

  it('reports progress after each page', async () => {
    const reportProgress = jest.fn();
    await addApprovedEntries(server, 501);
    await readLogbook(learner, { reportProgress });
    expect(reportProgress.mock.calls.flat()).toEqual(
      [0, 500, 501].map((completedCount) => ({ completedCount, totalCount: 501 })),
    );
  });
});

describe('exportPortfolio', () => {
  function readPortfolio() {
    return readPdfText(learner, (context) => exportPortfolio(enrolment, context));
  }

  it("lists each version with its decision and the assessor's registration number", async () => {
    const firstVersion = await submitEvidence(server);
    await returnEvidence(server, firstVersion, 'Show the torque.');
    await acceptEvidence(server, await submitEvidence(server, { itemId: firstVersion.itemId }));
    expect(await readPortfolio()).toMatch(
      /Version 1 .* Not yet competent Show the torque\. Farouk Adams \(AS-204718\) .* Version 2 .* Competent/,
    );
  });

  it('refuses an enrolment without evidence', async () => {
    await expect(readPortfolio()).rejects.toMatchObject({ code: 'exports.no_evidence' });
  });
});

describe('exportRegister', () => {
  function readRegister(user = admin) {
    const dateRange = { fromDate: '2027-01-08', toDate: '2027-01-09' };
    return readPdfText(user, (context) => exportRegister(sampleCohort.id, dateRange, context));
  }

  function editMark(previousStatus, status, reason) {
    const marks = [{ enrolmentId: enrolment.id, previousStatus, status }];
    return server.runCommand(facilitator, 'editRegister', { sessionId: SESSION_ID, marks, reason });
  }

  it("totals each learner's marks", async () => {
    await scheduleSession(server);
    await submitMarks(server, buildMarks({ sipho: 'absent' }));
    expect(await readRegister()).toContain(
      'Sipho Mahlangu 0 1 0 0 At risk 0.0% Thandi Mokoena 1 0 0 0 100.0%',
    );
  });

  it('lists every edit of a mark with its reason', async () => {
    await scheduleSession(server);
    await submitMarks(server);
    await editMark('present', 'absent', 'Wrong row');
    await editMark('absent', 'excused', 'Sick note');
    expect(await readRegister()).toMatch(
      /Present to Absent Wrong row Nomsa Zulu .* Absent to Excused Sick note/,
    );
  });

  it('selects sessions by their South African date, both dates included', async () => {
    const afterMidnight = { startTime: '00:30', endTime: '01:30' };
    await scheduleSession(server, { ...afterMidnight, sessionId: 'first', title: 'First date' });
    await scheduleSession(server, { sessionId: 'last', title: 'Last date', date: '2027-01-09' });
    await scheduleSession(server, { ...afterMidnight, title: 'Next date', date: '2027-01-10' });
    expect((await readRegister()).match(/(First|Last|Next) date/g)).toEqual([
      'First date',
      'Last date',
    ]);
  });

  it("omits another facilitator's sessions from a facilitator's register", async () => {
    await scheduleSession(server, { facilitatorId: (await addFacilitator(server)).id });
    await expect(readRegister(facilitator)).rejects.toMatchObject({ code: 'exports.no_sessions' });
  });
});
