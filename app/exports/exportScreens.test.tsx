import { screen, waitFor } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { addApprovedEntries } from '@/tests/support/builders/exports';
import { submitEvidence } from '@/tests/support/builders/portfolio';
import { scheduleSession } from '@/tests/support/builders/schedule';
import { chooseOption, pickDateTime, pressButton, selectOption } from '@/tests/support/formActions';
import { getHtmlText } from '@/tests/support/getHtmlText';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const { admin, learner } = sampleUserByRole;
let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function findSharedFile({ sharing }) {
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return sharing.sharedFiles[0];
}

async function renderExports() {
  const app = await renderApp({ user: admin, server });
  await pressButton(/Export/);
  await screen.findByText('Cohort progress');
  return app;
}

describe("a learner's exports", () => {
  it('hold all 700 log entries, with the total that Home shows', async () => {
    await addApprovedEntries(server, 700);
    const { services } = await renderApp({ user: learner, server });
    expect(await screen.findByText('5 425 of 1 200 h approved')).toBeOnTheScreen();
    await openTab('Logbook');
    await pressButton('Export logbook');
    const text = getHtmlText((await findSharedFile(services)).content);
    expect(text).toContain('5 425 Hours approved');
    expect(text).toContain('Total 700 5 425 h');
    expect(new Set(text.match(/Job card \d+/g)).size).toBe(700);
  });

  it('say why an empty logbook gives no file', async () => {
    await renderApp({ user: learner, server });
    await openTab('Logbook');
    await pressButton('Export logbook');
    expect(await screen.findByText('The logbook has no approved hours.')).toBeOnTheScreen();
  });

  it('embed the thumbnails in the portfolio index', async () => {
    await submitEvidence(server);
    const { services } = await renderApp({ user: learner, server });
    await openTab('Portfolio');
    await pressButton('Export portfolio index');
    expect((await findSharedFile(services)).content.toString()).toContain(
      'src="data:image/jpeg;base64,/9j/',
    );
  });
});

describe("an admin's Exports screen", () => {
  it('shares the file on Retry after a network failure', async () => {
    const { goOffline, goOnline, services } = await renderExports();
    await goOffline();
    await pressButton('Cohort progress');
    await screen.findByText('We couldn’t create the file');
    await goOnline();
    await pressButton('Retry');
    expect(await findSharedFile(services)).toMatchObject({
      fileName: 'progress-diesel-group-a-2027-01-08.csv',
    });
  });

  it.each([
    ['Cohort progress', 'Learner;ID or passport number;'],
    ['Audit log', 'sequenceNumber;at;'],
  ])('writes %s with the chosen separator', async (label, expectedHeadings) => {
    const { services } = await renderExports();
    await selectOption('CSV separator', 'Semicolon');
    await pressButton(label);
    expect((await findSharedFile(services)).content.toString()).toContain(expectedHeadings);
  });

  it('does not share a file that completes after Cancel', async () => {
    const { services } = await renderExports();
    let completeFile;
    jest
      .spyOn(services.sharing, 'createCsvFile')
      .mockReturnValueOnce(new Promise((resolve) => (completeFile = resolve)));
    const openShareSheet = jest.spyOn(services.sharing, 'openShareSheet');
    await pressButton('Audit log');
    await pressButton('Cancel');
    completeFile({ fileName: 'cancelled.csv' });
    await pressButton('Workplace hours');
    await findSharedFile(services);
    expect(openShareSheet).toHaveBeenCalledTimes(1);
  });

  it('shares the register of the chosen period', async () => {
    await scheduleSession(server);
    const { services } = await renderExports();
    await pressButton(/Attendance register/);
    await chooseOption('12 months');
    await pressButton('Share as PDF');
    expect(getHtmlText((await findSharedFile(services)).content)).toContain(
      '9 Jan 2026 – 8 Jan 2027',
    );
  });

  it('refuses an end date before the start date', async () => {
    await renderExports();
    await pressButton(/Attendance register/);
    await pickDateTime('To', '2026-12-31');
    await pressButton('Share as PDF');
    expect(
      await screen.findByText('Choose an end date on or after the start date.'),
    ).toBeOnTheScreen();
  });
});
