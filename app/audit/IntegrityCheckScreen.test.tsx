import { screen } from '@testing-library/react-native';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { deleteDocument } from '@/domain/database/writes';
import { buildChainWrites, buildPendingEvents } from '@/tests/support/builders/audit';
import { fillField, pressButton } from '@/tests/support/formActions';
import { openIntegrityCheck, runIntegrityCheck } from '@/tests/support/pages/audit';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer } from '@/tests/support/testServer';

const FIRST_SEGMENT = { status: 'incomplete', cursor: { sequenceNumber: 2000 }, totalCount: 8000 };

let server;

beforeEach(async () => {
  server = await createTestServer();
  await server.database.commitWrites(buildChainWrites(buildPendingEvents(3)));
});

function renderAdminApp(services = {}) {
  return renderApp({ user: sampleUserByRole.admin, server, services });
}

describe('IntegrityCheckScreen', () => {
  it('ends with the number of verified events', async () => {
    await renderAdminApp();
    await runIntegrityCheck();
    expect(await screen.findByText('3 events verified')).toBeVisible();
  });

  it('shows progress between segments', async () => {
    const verifyChainSegment = jest
      .fn(() => new Promise(() => {}))
      .mockResolvedValueOnce(FIRST_SEGMENT);
    await renderAdminApp({ audit: { verifyChainSegment } });
    await runIntegrityCheck();
    expect(await screen.findByRole('progressbar', { value: { now: 25 } })).toBeVisible();
  });

  it('requests no further segment after the screen closes', async () => {
    let resolveSegment;
    const verifyChainSegment = jest.fn(() => new Promise((resolve) => (resolveSegment = resolve)));
    await renderAdminApp({ audit: { verifyChainSegment } });
    await runIntegrityCheck();
    await pressButton('Back');
    resolveSegment(FIRST_SEGMENT);
    await openIntegrityCheck();
    expect(verifyChainSegment).toHaveBeenCalledTimes(1);
  });

  it('opens the altered event, not the copy that was cached before', async () => {
    await renderAdminApp();
    await openTab('Audit');
    await pressButton(/Task 2/);
    await screen.findByText('Matches');
    await pressButton('Back');
    await server.updateDocument('auditEvents', 'event-2', { actorId: 'lindiwe' });
    await runIntegrityCheck();
    await pressButton('Open the event');
    expect(await screen.findByText('Does not match')).toBeVisible();
  });

  it('opens an event whose fields were replaced with malformed values', async () => {
    await server.updateDocument('auditEvents', 'event-2', {
      payload: null,
      at: 'never',
      action: 7,
    });
    await renderAdminApp();
    await runIntegrityCheck();
    await pressButton('Open the event');
    expect(await screen.findByText('Event 2')).toBeVisible();
  });

  it('names a deleted event and opens its neighbour', async () => {
    await server.database.commitWrites([deleteDocument('auditEvents', 'event-3')]);
    await renderAdminApp();
    await runIntegrityCheck();
    await pressButton('Open the nearest event');
    expect(await screen.findByText('Event 2')).toBeVisible();
    expect(screen.getByText('Event 3 is missing')).toBeVisible();
  });

  it('offers Retry when the server is unreachable', async () => {
    const { goOffline, goOnline } = await renderAdminApp();
    await openIntegrityCheck();
    await goOffline();
    await pressButton('Start the check');
    await screen.findByText('We couldn’t check the log');
    await goOnline();
    await pressButton('Retry');
    expect(await screen.findByText('3 events verified')).toBeVisible();
  });
});

describe('CheckpointScreen', () => {
  async function compareCheckpoint(hash) {
    await renderAdminApp();
    await openIntegrityCheck();
    await pressButton(/Check an emailed checkpoint/);
    await fillField('Event number', '2');
    await fillField('Fingerprint', hash);
    await pressButton('Compare with the log');
  }

  it('confirms a checkpoint that the chain contains', async () => {
    await compareCheckpoint((await server.getDocument('auditEvents', 'event-2')).hash);
    expect(await screen.findByText(/matches this checkpoint/)).toBeVisible();
  });

  it('reports a checkpoint that the chain does not contain', async () => {
    await compareCheckpoint('a'.repeat(64));
    expect(await screen.findByText('The log doesn’t match checkpoint 2')).toBeVisible();
  });

  it('asks for the whole fingerprint', async () => {
    await compareCheckpoint('abc123');
    expect(await screen.findByText(/Copy all 64 letters and numbers/)).toBeVisible();
  });
});
