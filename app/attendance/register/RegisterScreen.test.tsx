import { act, screen } from '@testing-library/react-native';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import {
  addLearners,
  buildSessionDetails,
  scheduleSession,
  SESSION_ID,
  submitMarks,
} from '@/tests/support/builders/schedule';
import { fillField, pressButton, pressDialogButton } from '@/tests/support/formActions';
import {
  findMark,
  markRestPresent,
  openRegister,
  saveRegisterEdit,
  submitRegister,
  tapLearner,
  waitForRegisterPrefetch,
} from '@/tests/support/pages/attendance';
import { renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';
import { RegisterRow } from './RegisterRow';

jest.mock('./RegisterRow', () => ({
  RegisterRow: jest.fn(jest.requireActual('./RegisterRow').RegisterRow),
}));

const { admin, facilitator } = sampleUserByRole;
const { ayanda, kagiso, renee } = sampleLearners;
let server;

beforeEach(async () => {
  server = await createTestServer();
  await scheduleSession(server);
});

async function renderToday() {
  const app = await renderApp({ user: facilitator, server });
  await waitForRegisterPrefetch();
  return app;
}

async function renderRegister() {
  const app = await renderToday();
  await openRegister();
  return app;
}

async function submitOfflineWithAbsence() {
  const app = await renderToday();
  await app.goOffline();
  await openRegister();
  await markRestPresent();
  await tapLearner(ayanda);
  await submitRegister();
  await screen.findByText('Waiting to sync');
  return app;
}

async function renderSubmittedRegister() {
  await submitMarks(server);
  const app = await renderToday();
  await pressButton(/Brake systems/);
  await findMark(ayanda, 'Present');
  return app;
}

function getRecord(learner) {
  return server.getDocument('attendanceRecords', `${SESSION_ID}_${getSampleEnrolmentId(learner)}`);
}

describe('marking', () => {
  it('cycles through Present, Absent, Late and Excused', async () => {
    await renderRegister();
    for (const statusLabel of ['Present', 'Absent', 'Late', 'Excused', 'Present']) {
      await tapLearner(ayanda);
      expect(await findMark(ayanda, statusLabel)).toBeVisible();
    }
  });

  it('disables Submit register while a learner is unmarked', async () => {
    await renderRegister();
    await tapLearner(ayanda);
    expect(screen.getByRole('button', { name: 'Submit register' })).toBeDisabled();
  });

  it('submits 30 learners with 2 absent in 6 taps and 1 request', async () => {
    await addLearners(server, 22);
    await renderToday();
    const executeCommand = jest.spyOn(server, 'executeCommand');

    await openRegister();
    await markRestPresent();
    await tapLearner(ayanda);
    await tapLearner(kagiso);
    await pressButton('Submit register');
    await pressDialogButton('Submit');

    await screen.findByText('Submitted');
    expect(await server.getDocument('sessions', SESSION_ID)).toMatchObject({
      attendance: { presentCount: 28, absentCount: 2 },
    });
    expect(executeCommand).toHaveBeenCalledTimes(1);
  });

  it('renders 1 row per tap with 60 learners', async () => {
    await addLearners(server, 52);
    await renderRegister();
    await findMark(kagiso, 'Not marked');
    jest.mocked(RegisterRow).mockClear();
    await tapLearner(kagiso);
    await findMark(kagiso, 'Present');
    expect(RegisterRow).toHaveBeenCalledTimes(1);
  });

  it('finds a learner without case or accents', async () => {
    await renderRegister();
    await pressButton('Search');
    await fillField('Search learners', 'RENEE');
    expect(await findMark(renee, 'Not marked')).toBeVisible();
    expect(screen.queryByText(ayanda.fullName)).toBeNull();
  });

  it('lists a learner who was enrolled while the register was open once it is submitted', async () => {
    await renderRegister();
    await markRestPresent();
    const [newLearner] = await addLearners(server, 1);
    await submitRegister();
    expect(await findMark(newLearner, 'Not marked')).toBeVisible();
  });

  it('keeps unsubmitted marks after a restart', async () => {
    const { restart } = await renderRegister();
    await tapLearner(ayanda);
    await tapLearner(ayanda);
    await restart();
    await openRegister();
    expect(await findMark(ayanda, 'Absent')).toBeVisible();
  });
});

describe('offline', () => {
  it('opens a register that was prefetched 7 days earlier', async () => {
    server.now = new Date('2027-01-01T07:00:00.000Z');
    const { goOffline, restart } = await renderToday();
    await goOffline();
    server.now = new Date('2027-01-08T07:00:00.000Z');
    await restart();
    await openRegister();
    expect(await findMark(ayanda, 'Not marked')).toBeVisible();
    expect(await screen.findByText('Offline. This register will sync later.')).toBeVisible();
  });

  it('sends a queued register of 200 learners after a restart and a reconnect', async () => {
    await addLearners(server, 192);
    const { goOnline, restart } = await submitOfflineWithAbsence();
    await restart();
    await screen.findByText('Waiting to sync');
    await goOnline();
    await screen.findByText('Submitted');
    expect(await getRecord(ayanda)).toMatchObject({ status: 'absent' });
  });

  it('applies an edit that was queued behind its register', async () => {
    const { goOnline } = await submitOfflineWithAbsence();
    await pressButton('Edit register');
    await tapLearner(ayanda);
    await saveRegisterEdit('Taxi was late');
    await goOnline();
    await screen.findByText('Submitted');
    expect(await getRecord(ayanda)).toMatchObject({ status: 'late', editReason: 'Taxi was late' });
  });

  it('shows the server copy and the conflict, also after a restart', async () => {
    const { goOnline, restart } = await submitOfflineWithAbsence();
    await submitMarks(server);
    await goOnline();
    await screen.findByText('Check register');
    await restart();
    await pressButton(/Check register/);
    expect(await screen.findByText('A different register was already saved')).toBeVisible();
    expect(await findMark(ayanda, 'Present')).toBeVisible();
  });

  it('removes the conflict notice when the facilitator dismisses it', async () => {
    const { goOnline } = await submitOfflineWithAbsence();
    await submitMarks(server);
    await goOnline();
    await pressButton('Dismiss');
    expect(await screen.findByText('Submitted')).toBeVisible();
  });

  it('asks for the mark of a learner who was enrolled after the roster was cached', async () => {
    const { goOnline } = await submitOfflineWithAbsence();
    const [newLearner] = await addLearners(server, 1);
    await goOnline();
    await screen.findByText(/1 learner joined after this register was taken/);
    await markRestPresent();
    await submitRegister();
    await screen.findByText('Submitted');
    expect(await getRecord(newLearner)).toMatchObject({ status: 'present' });
  });

  it('keeps the marks of a refused register and shows the reason', async () => {
    const { goOnline } = await submitOfflineWithAbsence();
    await server.runCommand(admin, 'updateSession', {
      sessionId: SESSION_ID,
      scope: 'single',
      details: buildSessionDetails({ date: '2027-01-11' }),
    });
    await goOnline();
    expect(
      await screen.findByText('A register can’t be submitted before the day of its session.'),
    ).toBeVisible();
    expect(await findMark(ayanda, 'Absent')).toBeVisible();
  });
});

describe('a submitted register', () => {
  it('has no pressable rows', async () => {
    await renderSubmittedRegister();
    expect(screen.queryByRole('button', { name: /Ayanda/ })).toBeNull();
  });

  it('blocks an edit without a reason', async () => {
    await renderSubmittedRegister();
    await pressButton('Edit register');
    await tapLearner(ayanda);
    await saveRegisterEdit(' ');
    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(await getRecord(ayanda)).toMatchObject({ status: 'present' });
  });

  it('shows the reason of a saved edit', async () => {
    await renderSubmittedRegister();
    await pressButton('Edit register');
    await tapLearner(ayanda);
    await saveRegisterEdit('Left at tea time');
    expect(await screen.findByText('Changed: Left at tea time')).toBeVisible();
  });

  it('restores the saved marks when an edit is discarded', async () => {
    await renderSubmittedRegister();
    await pressButton('Edit register');
    await tapLearner(ayanda);
    await pressButton('Cancel');
    await pressDialogButton('Discard');
    await screen.findByRole('button', { name: 'Edit register' });
    expect(await findMark(ayanda, 'Present')).toBeVisible();
  });

  it('turns unsubmitted marks into an edit when another phone submits first', async () => {
    await renderRegister();
    await markRestPresent();
    await tapLearner(ayanda);
    await act(() => submitMarks(server));
    expect(await screen.findByRole('button', { name: 'Save changes' })).toBeEnabled();
    expect(await findMark(ayanda, 'Absent')).toBeVisible();
  });
});
