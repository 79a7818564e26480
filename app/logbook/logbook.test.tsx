import { act, screen, waitFor } from '@testing-library/react-native';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { addCalendarDays } from '@/domain/common/time';
import { PAGE_SIZE } from '@/domain/database/query';
import { deleteDocument } from '@/domain/database/writes';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import {
  chooseOption,
  confirmDateTime,
  pickDateTime,
  pressButton,
  pressDialogButton,
  selectOption,
} from '@/tests/support/formActions';
import { fillNewEntry, findEntryRow, openEntry, sendNewEntry } from '@/tests/support/pages/logbook';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const { learner, mentor } = sampleUserByRole;
const OVERLAP_MESSAGE = 'This overlaps your entry from 08:00 to 12:00.';
let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function renderLogbook() {
  const app = await renderApp({ user: learner, server });
  await openTab('Logbook');
  await screen.findByRole('img', { name: /^Monday/ });
  return app;
}

async function rejectTestEntry(overrides = {}) {
  const entry = await submitTestEntry(server, { task: 'Major service', ...overrides });
  await server.runCommand(mentor, 'rejectLogEntries', {
    entryIds: [entry.id],
    reason: 'You left at 11:00.',
  });
}

describe('the list', () => {
  it('guides a learner without entries', async () => {
    await renderLogbook();
    expect(screen.getByText('No hours yet')).toBeVisible();
  });

  it("charts each day's hours in this week", async () => {
    await submitTestEntry(server, { date: '2027-01-05' });
    await renderLogbook();
    expect(screen.getByRole('img', { name: 'Tuesday: 4 h' })).toBeVisible();
  });

  it('totals each week', async () => {
    await submitTestEntry(server, { date: '2026-12-29' });
    await submitTestEntry(server, { date: '2026-12-30', endTime: '11:30' });
    await renderLogbook();
    expect(screen.getByText('Last week')).toBeVisible();
    expect(screen.getByText('7 h 30')).toBeVisible();
  });
});

describe('a new entry', () => {
  it('goes to the mentor with its break deducted', async () => {
    await renderLogbook();
    await fillNewEntry({ endTime: '17:00' });
    await selectOption('Break', '1 h');
    await pressButton('Send to mentor');
    await findEntryRow('Road test', 'Pending');
    expect(await server.listDocuments('logEntries')).toMatchObject([
      { date: '2027-01-08', minutes: 480, mentorId: mentor.id },
    ]);
  });

  it.each([
    [{ endTime: '07:00' }, 'The end time must be after the start time.'],
    [{ endTime: '20:30' }, 'An entry can’t be longer than 12 hours.'],
    [{ task: ' ' }, 'This is required.'],
  ])('with %j shows its error', async (entry, expectedMessage) => {
    await renderLogbook();
    await sendNewEntry(entry);
    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('loses its overlap error when the date changes', async () => {
    await submitTestEntry(server, { date: '2027-01-08' });
    await renderLogbook();
    await sendNewEntry();
    await screen.findByText(OVERLAP_MESSAGE);
    await chooseOption('Yesterday');
    await waitFor(() => expect(screen.queryByText(OVERLAP_MESSAGE)).toBeNull());
  });

  it('is not discarded without a question', async () => {
    await renderLogbook();
    await fillNewEntry();
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('stays in the form when the phone is full', async () => {
    const { services } = await renderLogbook();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await sendNewEntry();
    await screen.findByText(/storage is full/);
    expect(screen.getByLabelText('Task')).toHaveDisplayValue('Road test');
  });
});

describe('a draft', () => {
  it('survives a restart and stays off the server', async () => {
    const app = await renderLogbook();
    await fillNewEntry();
    await pressButton('Save draft');
    await app.restart();
    await openTab('Logbook');
    await findEntryRow('Road test', 'Draft');
    expect(await server.listDocuments('logEntries')).toEqual([]);
  });

  it('becomes one pending entry when it is sent', async () => {
    await renderLogbook();
    await fillNewEntry();
    await pressButton('Save draft');
    await openEntry('Road test');
    await pressButton('Edit');
    await pressButton('Send to mentor');
    await screen.findByText('Pending');
    expect(await server.listDocuments('logEntries')).toHaveLength(1);
  });
});

describe('a rejected entry', () => {
  beforeEach(async () => {
    await rejectTestEntry();
    await renderLogbook();
    await openEntry('Major service');
  });

  it("shows the mentor's reason", async () => {
    expect(await screen.findByText('You left at 11:00.')).toBeVisible();
  });

  it('can be corrected', async () => {
    await pressButton('Edit');
    await pickDateTime('End', '11:00');
    await pressButton('Send to mentor');
    await screen.findByText('Pending');
    expect(await server.listDocuments('logEntries')).toMatchObject([
      { status: 'pending', minutes: 180 },
    ]);
  });

  it('can be deleted', async () => {
    await pressButton('Delete');
    await pressDialogButton('Delete');
    expect(await screen.findByText('No hours yet')).toBeVisible();
  });
});

describe('a rejected entry whose module was deleted', () => {
  it('can be sent without a module', async () => {
    await rejectTestEntry({ moduleId: sampleModules.routineServices.id });
    await server.database.commitWrites(
      Object.values(sampleModules).map(({ id }) => deleteDocument('modules', id)),
    );
    await renderLogbook();
    await openEntry('Major service');
    await pressButton('Edit');
    await selectOption('Module', 'None');
    await pressButton('Send to mentor');
    expect(await screen.findByText('Pending')).toBeVisible();
  });
});

describe('the "To finish" filter', () => {
  let app;

  beforeEach(async () => {
    await rejectTestEntry({ date: '2026-10-11' });
    for (let dayCount = 1; dayCount <= PAGE_SIZE; dayCount += 1) {
      await submitTestEntry(server, { date: addCalendarDays('2027-01-08', -dayCount) });
    }
    app = await renderLogbook();
    await chooseOption('To finish 1');
  });

  it('lists a rejected entry from beyond the first page', async () => {
    expect(await findEntryRow('Major service', 'Rejected')).toBeVisible();
    expect(screen.queryByText('Pending')).toBeNull();
  });

  it('lists a draft', async () => {
    await fillNewEntry();
    await pressButton('Save draft');
    expect(await findEntryRow('Road test', 'Draft')).toBeVisible();
  });

  it('counts a rejection as it happens', async () => {
    await act(() => rejectTestEntry({ date: '2026-10-12' }));
    expect(await screen.findByRole('radio', { name: 'To finish 2' })).toBeVisible();
  });

  it('lets the learner correct an entry offline after its 90 days', async () => {
    await app.goOffline();
    server.now = new Date('2027-01-14T07:00:00.000Z');
    await openEntry('Major service');
    await pressButton('Edit');
    await pressButton('Send to mentor');
    expect(await screen.findByText('Waiting to sync')).toBeVisible();
  });

  it('is removed with its last entry', async () => {
    await openEntry('Major service');
    await pressButton('Delete');
    await pressDialogButton('Delete');
    await screen.findAllByText('Pending');
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('repeating the last working day', () => {
  it('copies its entry to today in 3 taps from Home', async () => {
    await submitTestEntry(server, { date: '2027-01-06', endTime: '15:00' });
    await renderApp({ user: learner, server });
    await pressButton('Log hours');
    await pressButton(/Repeat Wed 6 Jan/);
    await pressButton('Send to mentor');
    expect(await screen.findByText('14 h pending')).toBeVisible();
  });

  it('works offline for a learner who has opened only Home', async () => {
    await submitTestEntry(server, { moduleId: sampleModules.routineServices.id });
    const app = await renderApp({ user: learner, server });
    await waitFor(async () =>
      expect(await app.services.storage.getAllKeys()).toEqual(
        expect.arrayContaining([
          expect.stringContaining('logEntries'),
          expect.stringContaining('modules'),
        ]),
      ),
    );
    await app.goOffline();
    await app.restart();
    await pressButton('Log hours');
    await pressButton(/Repeat Thu 7 Jan/);
    expect(await screen.findByRole('button', { name: 'Module' })).toHaveAccessibilityValue({
      text: /Routine services/,
    });
  });

  it('copies all of its entries', async () => {
    await submitTestEntry(server);
    await submitTestEntry(server, { startTime: '13:00', endTime: '15:00' });
    await renderLogbook();
    await pressButton('Log hours');
    await pressButton(/Repeat Thu 7 Jan/);
    await pressDialogButton('Send to mentor');
    expect(await screen.findByRole('img', { name: 'Friday: 6 h' })).toBeVisible();
  });
});

describe('offline', () => {
  let app;

  beforeEach(async () => {
    app = await renderLogbook();
    await app.goOffline();
  });

  it('counts a queued entry as pending', async () => {
    await sendNewEntry();
    await findEntryRow('Road test', 'Waiting to sync');
    expect(screen.getByText('4 h pending')).toBeVisible();
  });

  it('refuses an overlap with a queued entry', async () => {
    await sendNewEntry();
    await sendNewEntry({ startTime: '11:00', endTime: '13:00' });
    expect(await screen.findByText(OVERLAP_MESSAGE)).toBeVisible();
  });

  it('keeps an entry that was queued on day 89 and refused on day 92, with the reason', async () => {
    await fillNewEntry();
    await chooseOption('Pick a date');
    await confirmDateTime('2026-10-11');
    await pressButton('Send to mentor');
    await findEntryRow('Road test', 'Waiting to sync');
    server.now = new Date('2027-01-11T07:00:00.000Z');
    await app.goOnline();
    await findEntryRow('Road test', 'Failed to sync');
    await openEntry('Road test');
    expect(await screen.findByText(/within 90 days/)).toBeVisible();
  });
});
