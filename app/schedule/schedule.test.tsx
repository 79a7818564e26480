import { screen } from '@testing-library/react-native';
import { sampleCohort } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import {
  addFacilitator,
  scheduleSession,
  SESSION_ID,
  submitMarks,
} from '@/tests/support/builders/schedule';
import { chooseOption, pickDateTime, pressButton, selectOption } from '@/tests/support/formActions';
import { cancelOpenSession, fillNewSession, renderAppAtPath } from '@/tests/support/pages/schedule';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const { admin, facilitator, learner } = sampleUserByRole;
let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function scheduleTwoDays() {
  await scheduleSession(server);
  await scheduleSession(server, {
    sessionId: 'engines',
    type: 'class',
    title: 'Engines',
    date: '2027-01-09',
  });
}

function cancelFirstSession() {
  return server.runCommand(admin, 'cancelSession', {
    sessionId: SESSION_ID,
    scope: 'single',
    reason: 'Load shedding',
  });
}

describe('Schedule', () => {
  beforeEach(scheduleTwoDays);

  async function renderSchedule() {
    const app = await renderAppAtPath('schedule', { user: learner, server });
    await screen.findByRole('heading', { name: 'Tomorrow' });
    return app;
  }

  it('shows the type, time and venue of a session', async () => {
    await renderSchedule();
    expect(screen.getByRole('button', { name: /Class: Engines/ })).toHaveTextContent(
      /10:30 – 13:00.*Workshop 2/,
    );
  });

  it('shows the reason of a cancelled session', async () => {
    await cancelFirstSession();
    await renderSchedule();
    await pressButton(/Cancelled/);
    expect(await screen.findByText('Load shedding')).toBeVisible();
  });

  it('opens a listed session for the first time while offline', async () => {
    const { goOffline } = await renderSchedule();
    await goOffline();
    await pressButton(/Class: Engines/);
    expect(await screen.findByText(facilitator.fullName)).toBeVisible();
  });

  it('drops past sessions from the cached list when the phone is offline on the next day', async () => {
    const { goOffline, restart } = await renderSchedule();
    await goOffline();
    server.now = new Date('2027-01-09T07:00:00.000Z');
    await restart();
    await pressButton('Schedule');
    expect(await screen.findByText('Class: Engines')).toBeVisible();
    expect(screen.queryByText('Practical: Brake systems')).toBeNull();
  });

  it('leads a facilitator to the register of a past session', async () => {
    await submitMarks(server);
    server.now = new Date('2027-01-09T07:00:00.000Z');
    await renderApp({ user: facilitator, server });
    await openTab('Schedule');
    await chooseOption('Past');
    await pressButton(/Brake systems/);
    await pressButton('View register');
    expect(await screen.findByRole('button', { name: 'Edit register' })).toBeVisible();
  });
});

describe('NextSessionCard', () => {
  it('skips a cancelled session', async () => {
    await scheduleTwoDays();
    await cancelFirstSession();
    await renderApp({ user: learner, server });
    expect(await screen.findByText('Next · Tomorrow 10:30')).toBeVisible();
  });

  it('shows when a session in progress ends', async () => {
    await scheduleSession(server, { startTime: '08:00' });
    await renderApp({ user: learner, server });
    expect(await screen.findByText('Now · until 13:00')).toBeVisible();
  });

  it('says so when no session is scheduled', async () => {
    await renderApp({ user: learner, server });
    expect(await screen.findByText('No sessions coming up')).toBeVisible();
  });

  it('opens the session', async () => {
    await scheduleSession(server);
    await renderApp({ user: learner, server });
    await pressButton(/Practical: Brake systems/);
    expect(await screen.findByText(facilitator.fullName)).toBeVisible();
  });
});

describe('CohortSessions', () => {
  function renderCohortSessions() {
    return renderAppAtPath(`cohorts/${sampleCohort.id}/sessions`, { user: admin, server });
  }

  it('creates a session for each week until the chosen date', async () => {
    await renderCohortSessions();
    await fillNewSession();
    await pickDateTime('Repeat weekly until (optional)', '2027-01-22');
    await pressButton('Create 3 sessions');
    expect(await screen.findAllByText('Class: Brake systems')).toHaveLength(3);
  });

  it.each([
    ['End', '07:00', 'The end time must be after the start time.'],
    ['Repeat weekly until (optional)', '2029-01-01', 'A session can repeat for up to 53 weeks.'],
  ])('explains why %s cannot be %s', async (label, value, message) => {
    await renderCohortSessions();
    await fillNewSession();
    await pickDateTime(label, value);
    await pressButton(/^Create/);
    expect(await screen.findByText(message)).toBeVisible();
  });

  it('gives this and later sessions to another facilitator', async () => {
    const { id, fullName } = await addFacilitator(server);
    await scheduleSession(server, { repeatUntil: '2027-01-15' });
    await renderCohortSessions();
    await pressButton(/Register not taken/);
    await pressButton('Edit or move');
    await selectOption('Facilitator', fullName);
    await pressButton('Save');
    await chooseOption('This and later sessions');
    await screen.findByText('Saved');
    expect(await server.listDocuments('sessions')).toMatchObject([
      { facilitatorId: id },
      { facilitatorId: id },
    ]);
  });

  it('cancels a session with a reason', async () => {
    await scheduleSession(server);
    await renderCohortSessions();
    await pressButton(/Brake systems/);
    await cancelOpenSession('Load shedding');
    expect(await screen.findByText('This session is cancelled')).toBeVisible();
  });
});
