import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { lightTheme } from '@/config/theme';
import { getDateBefore } from '@/demo/sampleData/steps';
import { DAYS_PER_WEEK } from '@/domain/common/time';
import { getSeriesSessionId } from '@/domain/schedule/createSessions';
import { sendCommand } from '@/tests/functions/support/callables';
import { getIdToken, getPasswordIdToken, TEST_PASSWORD } from '@/tests/functions/support/idTokens';
import { createTestProvider } from '@/tests/functions/support/testProvider';
import { waitUntil } from '@/tests/functions/support/waitUntil';
import { enterEmailedCode, startPhone, startPhoneAs } from '@/tests/support/acceptance/phones';
import { buildSessionsInput } from '@/tests/support/builders/schedule';
import { pressButton } from '@/tests/support/formActions';
import { signIn, startMfaEnrolment } from '@/tests/support/pages/account';
import {
  findMark,
  markRestPresent,
  openAttendance,
  submitRegister,
  tapLearner,
  waitForRegisterPrefetch,
} from '@/tests/support/pages/attendance';
import { openTab } from '@/tests/support/renderApp';

const LEARNER_NAMES = ['Ayanda Dlamini', 'Lerato Khumalo', 'Riaan Fourie', 'Sipho Mahlangu'];

async function runCommand(user, name, input) {
  expect(await sendCommand(await getIdToken(user), name, input)).toMatchObject({ status: 200 });
}

/** Creates a cohort of 4 with a new facilitator and weekly sessions, the last of which is today. */
async function createCohort(sessionCount = 1) {
  const provider = await createTestProvider();
  const cohortId = provider.cohort.id;
  const facilitator = await provider.addUser('facilitator');
  const grants = { programmeIds: [provider.programme.id], cohortIds: [cohortId] };
  const members = await Promise.all(
    LEARNER_NAMES.map(async (fullName) =>
      provider.enrolLearner([], await provider.addUser('learner', { ...grants, fullName })),
    ),
  );
  const now = new Date();
  const sessionId = randomUUID();
  const sessionsInput = buildSessionsInput({
    sessionId,
    facilitatorId: facilitator.id,
    date: getDateBefore(now, (sessionCount - 1) * DAYS_PER_WEEK),
    repeatUntil: getDateBefore(now, 0),
  });
  await runCommand(await provider.addUser('admin'), 'createSessions', {
    ...sessionsInput,
    cohortId,
  });

  function buildRegister(status, weekIndex = 0) {
    return {
      sessionId: getSeriesSessionId(sessionId, weekIndex),
      marks: members.map(({ enrolment }) => ({ enrolmentId: enrolment.id, status })),
    };
  }

  function markEveryone(status, weekIndex = 0) {
    return runCommand(facilitator, 'submitRegister', buildRegister(status, weekIndex));
  }

  return {
    provider,
    facilitator,
    learners: members.map(({ learner }) => learner),
    buildRegister,
    markEveryone,
  };
}

/** Uses the session's row, which is still on Today if the date changes during a test. */
function openDueRegister() {
  return pressButton(/Register not taken/);
}

async function submitWithOneAbsent(absentLearner) {
  await openDueRegister();
  await markRestPresent();
  await tapLearner(absentLearner);
  await submitRegister();
}

async function startOfflinePhone(facilitator) {
  const phone = await startPhoneAs(facilitator);
  await waitForRegisterPrefetch();
  await phone.goOffline();
  return phone;
}

describe('Staff 2FA', () => {
  it('requires a new facilitator to enrol before the Register screen opens', async () => {
    const { facilitator, learners } = await createCohort();
    await startPhone();
    await signIn(facilitator.email, TEST_PASSWORD);
    await screen.findByRole('button', { name: 'Email me a code' });
    expect(screen.queryByRole('tab')).toBeNull();

    await startMfaEnrolment();
    await enterEmailedCode(facilitator.email);
    await openDueRegister();
    expect(await findMark(learners[0], 'Not marked')).toBeVisible();
  });

  it('refuses a register from a facilitator who has not enrolled', async () => {
    const { provider, facilitator, buildRegister } = await createCohort();
    const { error } = await sendCommand(
      await getPasswordIdToken(facilitator),
      'submitRegister',
      buildRegister('present'),
    );
    expect(error).toMatchObject({ code: 'common.unauthenticated' });
    expect(await provider.listDocuments('attendanceRecords')).toEqual([]);
  });
});

describe('Offline register', () => {
  it('shows "Waiting to sync" for 3 present and 1 absent, and the learners see them after a reconnect', async () => {
    const { facilitator, learners } = await createCohort();
    const [absentLearner] = learners;
    const phone = await startOfflinePhone(facilitator);
    await submitWithOneAbsent(absentLearner);
    expect(await screen.findByText('Waiting to sync')).toBeVisible();

    await phone.goOnline();
    await screen.findByText('Submitted');
    for (const learner of learners) {
      await startPhoneAs(learner);
      await openAttendance();
      expect(await screen.findByLabelText(/^Brake systems,/)).toHaveTextContent(
        learner === absentLearner ? /Absent/ : /Present/,
      );
    }
  });

  it('sends a register of 200 learners after a reconnect', async () => {
    const { provider, facilitator, learners } = await createCohort();
    await Promise.all(
      Array.from({ length: 200 - learners.length }, (_, index) =>
        provider.enrolLearner([], { id: randomUUID(), fullName: `Zanele ${index}` }),
      ),
    );
    const phone = await startOfflinePhone(facilitator);
    await submitWithOneAbsent(learners[0]);

    await phone.goOnline();
    await screen.findByText('Submitted');
    expect(await provider.listDocuments('sessions')).toMatchObject([
      { attendance: { presentCount: 199, absentCount: 1 } },
    ]);
  });

  it('stores one register and no conflict after a lost response', async () => {
    const { provider, facilitator, learners } = await createCohort();
    const phone = await startPhoneAs(facilitator);
    phone.proxies.functions.setMode('responsesLost');
    await submitWithOneAbsent(learners[0]);
    await waitUntil(async () => (await provider.listDocuments('attendanceRecords')).length > 0);

    await phone.goOnline();
    await screen.findByText('Submitted');
    expect(await provider.listDocuments('sessions')).toMatchObject([
      { registerConflictAt: null, attendance: { presentCount: 3, absentCount: 1 } },
    ]);
  });

  it('keeps the server copy of a conflict and saves the device copy in the audit log', async () => {
    const { provider, facilitator, learners, markEveryone } = await createCohort();
    const phone = await startOfflinePhone(facilitator);
    await submitWithOneAbsent(learners[0]);
    await markEveryone('late');

    await phone.goOnline();
    await screen.findByText('A different register was already saved');
    expect(await findMark(learners[0], 'Late')).toBeVisible();
    await waitUntil(async () => (await provider.listDocuments('pendingAuditEvents')).length === 0);
    const events = await provider.listDocuments('auditEvents');
    const { payload } = events.find(({ action }) => action === 'attendance.register_conflict');
    expect(payload.details.marks.map(({ status }) => status)).toEqual([
      'absent',
      'present',
      'present',
      'present',
    ]);
  });
});

describe('Attendance threshold', () => {
  it('shows 75.0% for 5 present, 1 late and 2 absent, and 66.7% in red after another absence', async () => {
    const { learners, markEveryone } = await createCohort(9);
    const statuses = [...Array(5).fill('present'), 'late', 'absent', 'absent'];
    for (const [weekIndex, status] of statuses.entries()) {
      await markEveryone(status, weekIndex);
    }
    await startPhoneAs(learners[0]);
    expect(await screen.findByText('75.0%')).toHaveStyle({ color: lightTheme.colors.figure });
    expect(screen.queryByText('At risk')).toBeNull();

    await markEveryone('absent', statuses.length);
    expect(await screen.findByText('66.7%')).toHaveStyle({ color: lightTheme.colors.error });
    expect(screen.getByText('At risk')).toBeVisible();
  });
});

describe('Cohort insight', () => {
  it('leads a facilitator to the records of a learner at risk under the security rules', async () => {
    const { facilitator, markEveryone } = await createCohort();
    await markEveryone('absent');
    await startPhoneAs(facilitator);
    await openTab('Learners');
    await screen.findByRole('heading', { name: 'At risk' });
    await pressButton(/Cohort insight/);
    await pressButton(/Ayanda Dlamini.*Attendance 0\.0%/);
    expect(await screen.findByLabelText(/^Brake systems,/)).toHaveTextContent(/Absent/);
  });
});
