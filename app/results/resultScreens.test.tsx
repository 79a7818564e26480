import { screen, waitFor } from '@testing-library/react-native';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { submitEvidence } from '@/tests/support/builders/portfolio';
import { NOT_YET_COMPETENT, recordTestResult } from '@/tests/support/builders/results';
import { chooseOption, fillField, pressButton } from '@/tests/support/formActions';
import {
  openLearnerResults,
  openResultForm,
  recordCompetentResult,
} from '@/tests/support/pages/results';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const { assessor, learner, mentor } = sampleUserByRole;
let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function renderLearnerResults() {
  const app = await renderApp({ user: assessor, server });
  await openLearnerResults('Thandi Mokoena');
  return app;
}

describe("an assessor's Learners tab", () => {
  it('finds Renée by a search without accents', async () => {
    await renderApp({ user: assessor, server });
    await openTab('Learners');
    await screen.findByText('Thandi Mokoena');
    await fillField('Search by learner’s name', 'renee');
    await waitFor(() => expect(screen.queryByText('Thandi Mokoena')).not.toBeOnTheScreen());
    expect(await screen.findByText('Renée van der Westhuizen')).toBeOnTheScreen();
  });

  it("shows a workplace module's approved hours", async () => {
    const entry = await submitTestEntry(server, { moduleId: sampleModules.routineServices.id });
    await server.runCommand(mentor, 'approveLogEntries', { entryIds: [entry.id] });
    await renderLearnerResults();
    expect(await screen.findByRole('button', { name: /Routine services.*4 h/ })).toBeOnTheScreen();
  });

  it("lists a module's evidence", async () => {
    await submitEvidence(server, { title: 'Rear pad replacement' });
    await renderLearnerResults();
    await pressButton(/Brake systems.*1 to assess/);
    expect(await screen.findByText('Rear pad replacement')).toBeOnTheScreen();
  });

  it('adds the credits of a competent result', async () => {
    await renderLearnerResults();
    await recordCompetentResult('Workplace fundamentals');
    expect(await screen.findByText('9 of 130 credits')).toBeOnTheScreen();
  });

  it('blocks Not yet competent without a comment', async () => {
    await renderLearnerResults();
    await openResultForm('Workplace fundamentals');
    await chooseOption('Not yet competent');
    await pressButton('Save result');
    expect(await screen.findByText('Tell the learner what they must still do.')).toBeOnTheScreen();
    expect(await server.listDocuments('moduleResults')).toEqual([]);
  });

  it('says when another assessor recorded a result first', async () => {
    await renderLearnerResults();
    await openResultForm('Workplace fundamentals');
    await chooseOption('Competent');
    await recordTestResult(server, NOT_YET_COMPETENT);
    await pressButton('Save result');
    expect(await screen.findByText(/Another result was recorded first/)).toBeOnTheScreen();
  });

  it('saves a result on Retry after a network failure', async () => {
    const { goOffline, goOnline } = await renderLearnerResults();
    await openResultForm('Workplace fundamentals');
    await chooseOption('Competent');
    await goOffline();
    await pressButton('Save result');
    await screen.findByText('We couldn’t save this result');
    await goOnline();
    await waitFor(() => expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen());
    await pressButton('Retry');
    expect(await screen.findByText('Attempt 1')).toBeOnTheScreen();
  });

  it('leaves an untouched form without a confirmation', async () => {
    await renderLearnerResults();
    await openResultForm('Workplace fundamentals');
    await pressButton('Back');
    expect(await screen.findByText('Module result')).toBeOnTheScreen();
  });
});

describe("a learner's results", () => {
  it('shows the credits in total and by module kind on Enrolment', async () => {
    await recordTestResult(server);
    await renderApp({ user: learner, server });
    await pressButton('Enrolment');
    expect(await screen.findByText('9 of 130 credits')).toBeOnTheScreen();
    expect(screen.getByText('9 of 31 credits')).toBeOnTheScreen();
  });

  it('lists the modules and hours that are left on Enrolment', async () => {
    await recordTestResult(server);
    await renderApp({ user: learner, server });
    await pressButton('Enrolment');
    expect(await screen.findByText('9 modules to go')).toBeOnTheScreen();
    expect(screen.getByText('1 200 h to go')).toBeOnTheScreen();
  });

  it("opens the assessor's comment from the notification", async () => {
    await recordTestResult(server, NOT_YET_COMPETENT);
    await renderApp({ user: learner, server });
    await pressButton(/Notifications/);
    await pressButton(/Workplace fundamentals/);
    expect(await screen.findByText(NOT_YET_COMPETENT.comment)).toBeOnTheScreen();
  });
});
