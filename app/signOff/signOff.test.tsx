import { act, fireEvent, screen } from '@testing-library/react-native';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import {
  chooseOption,
  fillField,
  pressButton,
  pressDialogButton,
} from '@/tests/support/formActions';
import { findEntryRow } from '@/tests/support/pages/logbook';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

let app;

beforeEach(async () => {
  const server = await createTestServer();
  await submitTestEntry(server, { id: 'entry1', date: '2027-01-06', task: 'Injector testing' });
  await submitTestEntry(server, {
    id: 'entry2',
    date: '2027-01-07',
    task: 'Road test',
    endTime: '11:00',
  });
  app = await renderApp({ user: sampleUserByRole.mentor, server });
  await screen.findByText('2 entries · 7 h');
});

async function listStatuses() {
  return (await app.server.listDocuments('logEntries')).map((entry) => entry.status);
}

async function approveAll() {
  await pressButton('Approve 7 h');
  await screen.findByText('Nothing to sign');
}

describe('sign-off', () => {
  it("approves all of a learner's entries in one tap", async () => {
    await approveAll();
    expect(await listStatuses()).toEqual(['approved', 'approved']);
  });

  it('leaves a deselected entry pending', async () => {
    await fireEvent.press(screen.getByRole('checkbox', { name: /Road test/ }));
    await pressButton('Approve 4 h');
    await screen.findByText('1 entry · 3 h');
    expect(await listStatuses()).toEqual(['approved', 'pending']);
  });

  it("shows another learner's new entry in its own group", async () => {
    await act(() => submitTestEntry(app.server, { endTime: '10:00' }, sampleLearners.riaan));
    expect(await screen.findByRole('button', { name: 'Approve 2 h' })).toBeVisible();
  });

  it('does not reject without a reason', async () => {
    await pressButton('Reject');
    await pressDialogButton('Reject');
    await screen.findByText('This is required.');
    expect(await listStatuses()).toEqual(['pending', 'pending']);
  });

  it('stores the reason for a rejection', async () => {
    await pressButton('Reject');
    await fillField('Reason', 'The workshop was closed.');
    await pressDialogButton('Reject');
    await screen.findByText('Nothing to sign');
    expect(await app.server.getDocument('logEntries', 'entry1')).toMatchObject({
      status: 'rejected',
      reason: 'The workshop was closed.',
    });
  });

  it('offers Retry after a failed approval', async () => {
    await app.goOffline();
    await pressButton('Approve 7 h');
    await screen.findByText(/We couldn’t approve these hours/);
    await app.goOnline();
    await pressButton('Retry');
    expect(await screen.findByText('Nothing to sign')).toBeVisible();
  });

  it('approves one entry from its details', async () => {
    await pressButton('Details of 3 h on Thu 7 Jan');
    await pressButton('Approve 3 h');
    expect(await screen.findByText('Signed by Pieter Botha')).toBeVisible();
  });
});

describe('after signing', () => {
  beforeEach(approveAll);

  it('Apprentices shows the signed hours', async () => {
    await openTab('Apprentices');
    expect(await screen.findByText('7 h signed by you')).toBeVisible();
  });

  it('History lists the entries', async () => {
    await openTab('History');
    expect(await findEntryRow('Road test', 'Approved')).toBeVisible();
  });

  it('History filters by decision', async () => {
    await openTab('History');
    await chooseOption('Rejected');
    expect(await screen.findByText('No entries here')).toBeVisible();
  });
});
