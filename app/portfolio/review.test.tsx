import { act, screen } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import {
  acceptEvidence,
  addSecondAssessor,
  submitEvidence,
} from '@/tests/support/builders/portfolio';
import { chooseOption, fillField, pressButton } from '@/tests/support/formActions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestServer, NOW } from '@/tests/support/testServer';

const COMMENT_LABEL = 'What must the learner fix? (required)';
let app;
let olderEvidence;

beforeEach(async () => {
  const server = await createTestServer();
  await submitEvidence(server, { title: 'Newer job' });
  server.now = new Date('2027-01-05T08:00:00.000Z');
  olderEvidence = await submitEvidence(server, { title: 'Older job' });
  server.now = NOW;
  app = await renderApp({ user: sampleUserByRole.assessor, server });
});

describe('evidence queue', () => {
  it('lists the oldest evidence first', async () => {
    const [firstTitle] = await screen.findAllByText(/job$/);
    expect(firstTitle).toHaveTextContent('Older job');
  });
});

describe('review', () => {
  beforeEach(() => pressButton(/Older job/));

  it('shows the position in the queue', async () => {
    expect(await screen.findByText('Review · 1 of 2')).toBeVisible();
  });

  it('requires an outcome', async () => {
    await pressButton('Save and open next');
    expect(await screen.findByText('Choose Competent or Not yet competent.')).toBeVisible();
  });

  it('opens the next item with an empty form', async () => {
    await chooseOption('Not yet competent');
    await fillField(COMMENT_LABEL, 'Too dark.');
    await pressButton('Save and open next');
    expect(await screen.findByRole('heading', { name: 'Newer job' })).toBeVisible();
    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('');
  });

  it('returns to the empty queue after the last decision', async () => {
    await chooseOption('Competent');
    await pressButton('Save and open next');
    await screen.findByRole('heading', { name: 'Newer job' });
    await chooseOption('Competent');
    await pressButton('Save decision');
    expect(await screen.findByText('Nothing to review')).toBeVisible();
  });

  it('says who decided first and offers no second decision', async () => {
    const secondAssessor = await addSecondAssessor(app.server);
    await act(() => acceptEvidence(app.server, olderEvidence, secondAssessor));
    expect(await screen.findByText(/Zanele Dube has already assessed this/)).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'Competent' })).toBeNull();
  });

  it('offers the next item when another assessor has decided', async () => {
    const secondAssessor = await addSecondAssessor(app.server);
    await act(() => acceptEvidence(app.server, olderEvidence, secondAssessor));
    await pressButton('Open next');
    expect(await screen.findByRole('heading', { name: 'Newer job' })).toBeVisible();
  });

  it('stays on the queue when a decision is confirmed after the assessor went back', async () => {
    const executeCommand = app.server.executeCommand.bind(app.server);
    let sendResponse;
    jest.spyOn(app.server, 'executeCommand').mockImplementationOnce(async (...parameters) => {
      await new Promise((resolve) => (sendResponse = resolve));
      return executeCommand(...parameters);
    });
    await chooseOption('Competent');
    await pressButton('Save and open next');
    await pressButton('Back');
    await act(async () => sendResponse());
    await screen.findByText('Decision saved');
    expect(screen.getByText('Evidence queue')).toBeVisible();
  });

  it('keeps the comment when saving fails', async () => {
    await chooseOption('Not yet competent');
    await fillField(COMMENT_LABEL, 'Too dark.');
    await app.goOffline();
    await pressButton('Save and open next');
    expect(await screen.findByText(/We couldn’t save your decision/)).toBeOnTheScreen();
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Too dark.');
  });
});
