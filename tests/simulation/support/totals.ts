// Recomputes every stored total from the records. It imports no business rule, so that a defect
// in domain/ cannot cancel itself out.
import { groupBy, sumBy } from '@/domain/common/arrays';

const DAY_MS = 24 * 60 * 60 * 1000;
const SOUTH_AFRICAN_OFFSET_MS = 2 * 60 * 60 * 1000;

const sumMinutes = (entries) => sumBy(entries, (entry) => entry.minutes);
const filterByStatus = (records, status) => records.filter((record) => record.status === status);

function summarizeGroups(records, getKey, summarize) {
  const groups = [...groupBy(records, getKey)];
  return Object.fromEntries(groups.map(([key, group]) => [key, summarize(group)]));
}

function findLatest(records, field: string) {
  return records.find((record) => records.every((other) => other[field] <= record[field]));
}

function countAttendance(records) {
  return {
    presentCount: filterByStatus(records, 'present').length,
    lateCount: filterByStatus(records, 'late').length,
    absentCount: filterByStatus(records, 'absent').length,
    excusedCount: filterByStatus(records, 'excused').length,
  };
}

function summarizeEvidence(versions) {
  const { moduleId, task, status } = findLatest(versions, 'version');
  return { moduleId, task, status };
}

/** Uses `superseded` and not `uploadedAt`, which two phones can share. */
function summarizeDocuments(documents) {
  const currentDocuments = documents.filter((document) => !document.superseded);
  const verified = currentDocuments.find((document) => document.status === 'verified');
  const latest = currentDocuments.find((document) => document !== verified) ?? verified;
  expect(currentDocuments).toHaveLength(verified && latest !== verified ? 2 : 1);
  expect(latest.uploadedAt).toBe(findLatest(documents, 'uploadedAt').uploadedAt);
  expect(verified?.uploadedAt).toBe(
    findLatest(filterByStatus(documents, 'verified'), 'uploadedAt')?.uploadedAt,
  );
  return {
    latestDocumentId: latest.id,
    latestStatus: latest.status,
    verifiedCopy: verified ? { documentId: verified.id, expiresOn: verified.expiresOn } : null,
  };
}

function summarizeResults(attempts) {
  const { attemptNumber, credits, moduleKind, outcome, recordedAt } = findLatest(
    attempts,
    'attemptNumber',
  );
  return { attemptNumber, credits, moduleKind, outcome, recordedAt };
}

async function recomputeSummary(server, enrolmentId: string) {
  const listRecords = async (collection) =>
    (await server.listDocuments(collection)).filter((record) => record.enrolmentId === enrolmentId);
  const attendance = countAttendance(await listRecords('attendanceRecords'));
  const attendedCount = attendance.presentCount + attendance.lateCount;
  const entries = await listRecords('logEntries');
  const approvedEntries = filterByStatus(entries, 'approved');
  const pendingEntries = filterByStatus(entries, 'pending');
  return {
    attendance,
    // 74.95% is the lowest figure that rounds to 75.0%.
    isAtRisk: attendedCount * 10_000 < (attendedCount + attendance.absentCount) * 7_495,
    approvedMinutes: sumMinutes(approvedEntries),
    approvedMinutesByModuleId: summarizeGroups(
      approvedEntries.filter((entry) => entry.moduleId),
      (entry) => entry.moduleId,
      sumMinutes,
    ),
    pendingMinutes: sumMinutes(pendingEntries),
    pendingLogEntryIds: pendingEntries.map((entry) => entry.id).sort(),
    completedLessonIds: (await listRecords('lessonProgress'))
      .map(({ lessonId }) => lessonId)
      .sort(),
    evidenceByItemId: summarizeGroups(
      await listRecords('evidence'),
      (evidence) => evidence.itemId,
      summarizeEvidence,
    ),
    documentsByTypeId: summarizeGroups(
      await listRecords('learnerDocuments'),
      (document) => document.typeId,
      summarizeDocuments,
    ),
    resultsByModuleId: summarizeGroups(
      await listRecords('moduleResults'),
      (result) => result.moduleId,
      summarizeResults,
    ),
  };
}

async function expectEnrolmentTotals(server, enrolment) {
  const expectedTotals = await recomputeSummary(server, enrolment.id);
  const summary = await server.database.getDocument('progressSummaries', enrolment.id);
  expect({
    ...summary,
    pendingLogEntryIds: [...summary.pendingLogEntryIds].sort(),
    completedLessonIds: [...summary.completedLessonIds].sort(),
  }).toEqual({ ...summary, ...expectedTotals });
  const competentResults = Object.values(expectedTotals.resultsByModuleId).filter(
    (result) => result.outcome === 'competent',
  );
  expect(enrolment.creditsEarned).toBe(sumBy(competentResults, (result) => result.credits));
}

async function expectMentorshipTotals(server) {
  const getKey = ({ mentorId, enrolmentId }) => `${mentorId}_${enrolmentId}`;
  const mentorships = await server.listDocuments('mentorships');
  const approvedEntries = filterByStatus(await server.listDocuments('logEntries'), 'approved');
  expect(
    summarizeGroups(
      mentorships.filter((mentorship) => mentorship.approvedMinutes !== 0),
      getKey,
      ([mentorship]) => mentorship.approvedMinutes,
    ),
  ).toEqual(summarizeGroups(approvedEntries, getKey, sumMinutes));
}

function getWeekId({ cohortId, sessionStart }) {
  const localStart = new Date(Date.parse(sessionStart) + SOUTH_AFRICAN_OFFSET_MS);
  const daysSinceMonday = (localStart.getUTCDay() + 6) % 7;
  const monday = new Date(localStart.getTime() - daysSinceMonday * DAY_MS);
  return `${cohortId}_${monday.toISOString().slice(0, 10)}`;
}

/** getDocumentId names the document of collection that counts an attendance record. */
async function expectAttendanceTotals(server, collection, getDocumentId) {
  const countingDocuments = (await server.listDocuments(collection)).filter(({ attendance }) =>
    Object.values(attendance).some((count) => count !== 0),
  );
  const records = await server.listDocuments('attendanceRecords');
  expect(
    Object.fromEntries(countingDocuments.map(({ id, attendance }) => [id, attendance])),
  ).toEqual(summarizeGroups(records, getDocumentId, countAttendance));
}

export async function expectTotalsMatchRecords(server) {
  for (const enrolment of await server.listDocuments('enrolments')) {
    await expectEnrolmentTotals(server, enrolment);
  }
  await expectMentorshipTotals(server);
  await expectAttendanceTotals(server, 'attendanceWeeks', getWeekId);
  await expectAttendanceTotals(server, 'sessions', (record) => record.sessionId);
}
