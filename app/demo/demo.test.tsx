import { screen } from '@testing-library/react-native';
import { chooseOption, pressButton } from '@/tests/support/formActions';
import { findEntryRow, sendNewEntry } from '@/tests/support/pages/logbook';
import { openTab, renderApp } from '@/tests/support/renderApp';

const TASK = 'Turbocharger inspection';
let app;

beforeEach(async () => {
  app = await renderApp();
  await app.goOffline();
  await pressButton('Explore in demo mode');
  await sendNewEntry({ task: TASK });
  await findEntryRow(TASK, 'Pending');
});

describe('demo mode without a connection', () => {
  it("shows the learner's entry to the mentor after a role switch", async () => {
    await pressButton('Switch role');
    await chooseOption(/^Mentor/);
    expect(await screen.findByRole('checkbox', { name: new RegExp(TASK) })).toBeChecked();
  });

  it('writes nothing to the phone', async () => {
    expect(await app.services.storage.getAllKeys()).toEqual([]);
  });

  it('is reset on exit', async () => {
    await pressButton('Exit');
    await pressButton('Explore in demo mode');
    await openTab('Logbook');
    await screen.findByText('This week');
    expect(screen.queryByText(TASK)).toBeNull();
  });
});
