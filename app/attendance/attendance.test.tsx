import { screen } from '@testing-library/react-native';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import {
  addFacilitator,
  addLearners,
  buildMarks,
  scheduleSession,
  submitMarks,
} from '@/tests/support/builders/schedule';
import { fillField, pressButton } from '@/tests/support/formActions';
import { openAttendance } from '@/tests/support/pages/attendance';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const { facilitator } = sampleUserByRole;
const { sipho } = sampleLearners;
let server;

beforeEach(async () => {
  server = await createTestServer();
  await scheduleSession(server);
});

function submitAbsence() {
  return submitMarks(server, buildMarks({ [sipho.id]: 'absent' }));
}

describe('Today', () => {
  it('lists a past session whose register is not taken', async () => {
    await scheduleSession(server, { sessionId: 'engines', title: 'Engines', date: '2026-11-02' });
    await renderApp({ user: facilitator, server });
    expect(await screen.findByRole('button', { name: /Engines/ })).toHaveTextContent(
      /Register not taken/,
    );
  });

  it('omits the sessions of another facilitator', async () => {
    await renderApp({ user: await addFacilitator(server), server });
    expect(await screen.findByText('No sessions today')).toBeVisible();
  });

  it('shows a cached session as overdue when the phone is offline on the next day', async () => {
    const { goOffline, restart } = await renderApp({ user: facilitator, server });
    await screen.findByText('Register not taken');
    await goOffline();
    server.now = new Date('2027-01-09T07:00:00.000Z');
    await restart();
    expect(await screen.findByText('Overdue')).toBeVisible();
  });
});

describe('Attendance', () => {
  it('tells a learner at risk how many sessions to attend', async () => {
    await submitAbsence();
    await renderApp({ user: sipho, server });
    await openAttendance();
    expect(await screen.findByText('Attend the next 3 sessions to reach 75%.')).toBeVisible();
  });

  it('shows a dash before any session is held', async () => {
    await renderApp({ user: sipho, server });
    await openAttendance();
    await screen.findByText('No sessions yet');
    expect(screen.getByRole('progressbar', { name: 'Attendance' })).toHaveAccessibilityValue({
      text: '—',
    });
  });
});

describe('Learners', () => {
  async function renderLearners() {
    await submitAbsence();
    await renderApp({ user: facilitator, server });
    await openTab('Learners');
  }

  it('lists learners at risk first', async () => {
    await renderLearners();
    const [firstRow] = await screen.findAllByRole('button', { name: /absence/ });
    expect(firstRow).toHaveTextContent(/Sipho Mahlangu/);
  });

  it('finds a learner beyond the first page', async () => {
    await addLearners(server, 40);
    await renderLearners();
    await fillField('Search learners', 'zanele 039');
    expect(await screen.findByText('Zanele 039')).toBeVisible();
  });

  it('opens a learner with totals of all sessions and the records of own sessions only', async () => {
    const colleague = await addFacilitator(server);
    await scheduleSession(server, {
      sessionId: 'engines',
      title: 'Engines',
      facilitatorId: colleague.id,
    });
    await server.runCommand(colleague, 'submitRegister', {
      sessionId: 'engines',
      marks: buildMarks(),
    });
    await renderLearners();
    await pressButton(/Sipho Mahlangu/);
    await screen.findByText('Brake systems');
    expect(screen.getByText('50.0%')).toBeVisible();
    expect(screen.queryByText('Engines')).toBeNull();
  });
});
