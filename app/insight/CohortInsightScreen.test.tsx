import { screen } from '@testing-library/react-native';
import { sampleCohort, sampleProvider } from '@/demo/sampleData/provider';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import { PAGE_SIZE } from '@/domain/database/query';
import { updateDocument } from '@/domain/database/writes';
import {
  addLearners,
  buildMarks,
  scheduleSession,
  submitMarks,
} from '@/tests/support/builders/schedule';
import { pressButton } from '@/tests/support/formActions';
import { renderAppAtPath } from '@/tests/support/pages/schedule';
import { createTestServer } from '@/tests/support/testServer';

const { admin, facilitator } = sampleUserByRole;
let server;

beforeEach(async () => {
  server = await createTestServer();
  await server.updateDocument('providers', sampleProvider.id, {
    requiredDocumentTypes: [{ id: 'medical', name: 'Medical certificate' }],
  });
  await scheduleSession(server);
  await submitMarks(server, buildMarks({ [sampleLearners.sipho.id]: 'absent' }));
});

function renderInsight(user) {
  return renderAppAtPath(`cohorts/${sampleCohort.id}/insight`, { user, server });
}

function findLearnerRow() {
  return screen.findByRole('button', { name: /Sipho Mahlangu/ });
}

describe('CohortInsightScreen', () => {
  it('charts the attendance of each week', async () => {
    await renderInsight(facilitator);
    expect(await screen.findByLabelText('Week of 4 Jan: 87.5%')).toBeVisible();
  });

  it('gives a facilitator attendance and hours as reasons, and not documents', async () => {
    await renderInsight(facilitator);
    const row = await findLearnerRow();
    expect(row).toHaveTextContent(/Attendance 0\.0%.*543 h behind/);
    expect(row).not.toHaveTextContent(/document/);
  });

  it('gives an admin outstanding documents as a reason', async () => {
    await renderInsight(admin);
    expect(await findLearnerRow()).toHaveTextContent(/1 document outstanding/);
  });

  it('lists a learner at risk before those who are behind on hours', async () => {
    await renderInsight(facilitator);
    const [firstRow] = await screen.findAllByRole('button', { name: /behind/ });
    expect(firstRow).toHaveTextContent(/Sipho Mahlangu/);
  });

  it('opens the learner of a row', async () => {
    await renderInsight(facilitator);
    await pressButton(/Sipho Mahlangu/);
    expect(await screen.findByText('Must attend the next 3 sessions to reach 75%.')).toBeVisible();
  });
});

describe('a cohort of several pages', () => {
  let lastLearner;

  beforeEach(async () => {
    lastLearner = (await addLearners(server, 3 * PAGE_SIZE)).at(-1);
    const summaries = await server.listDocuments('progressSummaries');
    await server.database.commitWrites(
      summaries
        .filter(({ learnerId }) => learnerId !== lastLearner.id)
        .map(({ id }) =>
          updateDocument('progressSummaries', id, { approvedMinutes: 72_000, isAtRisk: false }),
        ),
    );
    await renderInsight(facilitator);
  });

  it('counts every learner', async () => {
    expect(await screen.findByLabelText('98 Learners')).toBeVisible();
  });

  it('finds its only concern on the last page', async () => {
    expect(await screen.findByText(lastLearner.fullName)).toBeVisible();
  });
});
