import { screen } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { AppError } from '@/domain/common/errors';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import {
  chooseOption,
  fillField,
  pressButton,
  pressDialogButton,
} from '@/tests/support/formActions';
import { findApprovedHours, sendNewEntry } from '@/tests/support/pages/logbook';
import { openTab, renderApp } from '@/tests/support/renderApp';

let app;

async function openQueueWithLogEntry() {
  app = await renderApp({ user: sampleUserByRole.learner });
  await findApprovedHours(0);
  await app.goOffline();
  await sendNewEntry({ task: 'Road test' });
  await openTab('Home');
  await pressButton('View');
  await screen.findByText('Waiting to sync');
}

describe('a waiting item', () => {
  beforeEach(openQueueWithLogEntry);

  it('leaves the list when the connection returns', async () => {
    await app.goOnline();
    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });

  it('is never sent once it is discarded', async () => {
    await pressButton('Discard');
    await pressDialogButton('Discard');
    await screen.findByText('Everything is synced');
    await app.goOnline();
    expect(await app.server.listDocuments('logEntries')).toEqual([]);
  });
});

describe("an item that overlaps another phone's entry", () => {
  beforeEach(async () => {
    await openQueueWithLogEntry();
    await submitTestEntry(app.server, { date: '2027-01-08', startTime: '09:00' });
    await app.goOnline();
  });

  it('shows why it failed', async () => {
    expect(await screen.findByText('This overlaps your entry from 09:00 to 12:00.')).toBeVisible();
  });

  it('is sent after a correction', async () => {
    await pressButton('Edit');
    await chooseOption('Yesterday');
    await pressButton('Send to mentor');
    await screen.findByText('Everything is synced');
    expect(await app.server.listDocuments('logEntries')).toContainEqual(
      expect.objectContaining({ task: 'Road test', date: '2027-01-07' }),
    );
  });
});

describe('a refused lesson', () => {
  it('opens in the editor with its text', async () => {
    const { server } = await renderApp({ user: sampleUserByRole.facilitator });
    jest
      .spyOn(server, 'executeCommand')
      .mockRejectedValue(new AppError('common.invalid_input', 'body is invalid'));
    await openTab('Content');
    await pressButton(/PM-10/);
    await pressButton('New lesson');
    await fillField('Title', 'Bleeding');
    await fillField('Lesson text', 'Use new fluid');
    await pressButton('Save draft');
    await screen.findByText('Failed to sync');
    await pressButton('Back');

    await openTab('Today');
    await pressButton('View');
    await pressButton('Edit');
    expect(await screen.findByLabelText('Lesson text')).toHaveDisplayValue('Use new fluid');
  });
});
