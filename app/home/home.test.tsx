import { act, screen } from '@testing-library/react-native';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { deleteDocument } from '@/domain/database/writes';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { pressButton } from '@/tests/support/formActions';
import { findApprovedHours } from '@/tests/support/pages/logbook';
import { renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const { learner, mentor } = sampleUserByRole;
let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function renderHome() {
  const app = await renderApp({ user: learner, server });
  await findApprovedHours(0);
  return app;
}

describe('Home', () => {
  it('greets the learner by South African time', async () => {
    server.now = new Date('2027-01-08T10:30:00.000Z');
    await renderHome();
    expect(screen.getByRole('heading', { name: /Good afternoon,\sThandi/ })).toBeVisible();
  });

  it('shows an approval as it happens', async () => {
    const entry = await submitTestEntry(server);
    await renderHome();
    await act(() => server.runCommand(mentor, 'approveLogEntries', { entryIds: [entry.id] }));
    expect(await findApprovedHours(4)).toBeVisible();
  });

  it('opens from cache while the server does not respond', async () => {
    await submitTestEntry(server);
    const app = await renderHome();
    app.services.connectivity.serverState = 'stalled';
    await app.restart();
    expect(await screen.findByText('4 h pending')).toBeVisible();
  });

  it('says that cached figures are old while offline', async () => {
    const app = await renderHome();
    await app.goOffline();
    await app.restart();
    expect(await screen.findByText(/^Offline\. Last updated/)).toBeVisible();
  });

  it('tells a learner without an enrolment what happens next', async () => {
    await server.database.commitWrites([
      deleteDocument('enrolments', getSampleEnrolmentId(learner)),
    ]);
    await renderApp({ user: learner, server });
    expect(await screen.findByText('You aren’t enrolled yet')).toBeVisible();
  });

  it('tells a suspended learner why they cannot send work', async () => {
    await server.updateDocument('enrolments', getSampleEnrolmentId(learner), {
      status: 'suspended',
    });
    await renderHome();
    expect(screen.getByText(/Your enrolment is suspended/)).toBeVisible();
  });

  it.each([
    [/Course/, 'My Learning'],
    [/Minimum 75%/, 'Attendance'],
    [/Workplace hours/, 'Logbook'],
    ['Schedule', 'Schedule'],
    ['Documents', 'Documents'],
    ['Enrolment', 'Enrolment'],
    ['Credentials', 'Credentials'],
  ])('%s opens %s', async (buttonName, screenTitle) => {
    await renderHome();
    await pressButton(buttonName);
    expect(await screen.findByRole('heading', { name: screenTitle })).toBeVisible();
  });
});
