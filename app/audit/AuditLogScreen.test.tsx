import { screen, waitFor } from '@testing-library/react-native';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import { buildChainWrites, buildPendingEvent } from '@/tests/support/builders/audit';
import { chooseOption, pickDateTime, pressButton } from '@/tests/support/formActions';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const { admin, assessor } = sampleUserByRole;

const EVENTS = [
  buildPendingEvent(1, { at: '2027-01-05T23:59:59+02:00' }),
  buildPendingEvent(2, {
    at: '2027-01-06T00:00:00+02:00',
    action: 'signOff.entry_rejected',
    subject: sampleLearners.ayanda,
    reason: 'Wrong times',
  }),
  buildPendingEvent(3, {
    at: '2027-01-07T00:00:00+02:00',
    actor: assessor,
    action: 'results.result_recorded',
    entity: 'moduleResults',
  }),
];

async function openAuditLog() {
  const server = await createTestServer();
  await server.database.commitWrites(buildChainWrites(EVENTS));
  await renderApp({ user: admin, server });
  await openTab('Audit');
}

function expectListedEvents(eventNumbers) {
  return waitFor(() => {
    const labels = screen
      .getAllByText(/^Task \d/)
      .map((text) => text.props.children.split(' · ')[0]);
    expect(labels).toEqual(eventNumbers.map((eventNumber) => `Task ${eventNumber}`));
  });
}

describe('AuditLogScreen', () => {
  it('lists the newest event first', async () => {
    await openAuditLog();
    await expectListedEvents([3, 2, 1]);
  });

  it('says who did what to whose record, when and why', async () => {
    await openAuditLog();
    expect(await screen.findByRole('button', { name: /Task 2/ })).toHaveTextContent(
      /Rejected.*Task 2 · Ayanda Dlamini.*Reason: Wrong times.*By Pieter Botha at 00:00/,
    );
  });

  it.each([
    ['actor', /Farouk Adams.*Assessor/, [3]],
    ['subject', /Ayanda Dlamini.*Apprentice/, [2]],
  ])('filters by a person who is the %s', async (_, personName, eventNumbers) => {
    await openAuditLog();
    await pressButton('Person');
    await pressButton(personName);
    await expectListedEvents(eventNumbers);
  });

  it('filters by record type', async () => {
    await openAuditLog();
    await pressButton('Type');
    await chooseOption('Results');
    await expectListedEvents([3]);
  });

  it('filters by South African calendar dates', async () => {
    await openAuditLog();
    await pressButton('Date');
    await pickDateTime('From', '2027-01-06');
    await pickDateTime('To', '2027-01-06');
    await pressButton('Show events');
    await expectListedEvents([2]);
  });

  it('removes a filter when its chip is pressed', async () => {
    await openAuditLog();
    await pressButton('Type');
    await chooseOption('Results');
    await pressButton('Clear Results');
    expect(await screen.findByText(/^Task 1/)).toBeVisible();
  });

  it('offers to clear filters that match nothing', async () => {
    await openAuditLog();
    await pressButton('Type');
    await chooseOption('Evidence');
    await pressButton('Clear filters');
    expect(await screen.findByText(/^Task 1/)).toBeVisible();
  });

  it('opens an event with its recorded values', async () => {
    await openAuditLog();
    await pressButton(/Task 2/);
    expect(await screen.findByText('7 Jan 2027')).toBeVisible();
    expect(screen.getByText('4 h')).toBeVisible();
  });

  it('explains an empty log', async () => {
    await renderApp({ user: admin });
    await openTab('Audit');
    expect(await screen.findByText('No events yet')).toBeVisible();
  });
});
