import { screen } from '@testing-library/react-native';
import { firestore } from '@/functions/src/common/firebase';
import { createTestProvider } from '@/tests/functions/support/testProvider';
import { startPhoneAs } from '@/tests/support/acceptance/phones';
import { pressButton } from '@/tests/support/formActions';
import {
  fillNewEntry,
  findApprovedHours,
  findEntryRow,
  openEntry,
  sendNewEntry,
} from '@/tests/support/pages/logbook';
import { openTab } from '@/tests/support/renderApp';

const ENTRY = { task: 'Road test', startTime: '08:00', endTime: '12:00' };
let learner;
let mentor;
let phone;

beforeEach(async () => {
  const provider = await createTestProvider();
  mentor = await provider.addUser('mentor');
  ({ learner } = await provider.enrolLearner([mentor]));
  phone = await startPhoneAs(learner);
  await findApprovedHours(0);
});

async function sendPendingEntry() {
  await sendNewEntry(ENTRY);
  await findEntryRow(ENTRY.task, 'Pending');
}

async function approveAndReturnToLearner() {
  await startPhoneAs(mentor);
  await pressButton('Approve 4 h');
  await screen.findByText('Nothing to sign');
  await startPhoneAs(learner);
}

async function countStoredEntries() {
  return (await firestore.collection('logEntries').where('learnerId', '==', learner.id).get()).size;
}

describe('Logbook overlap', () => {
  it('shows an overlap error for 11:00 to 13:00 when 08:00 to 12:00 exists', async () => {
    await sendPendingEntry();
    await sendNewEntry({ startTime: '11:00', endTime: '13:00' });
    expect(await screen.findByText('This overlaps your entry from 08:00 to 12:00.')).toBeVisible();
  });
});

describe('Mentor sign-off', () => {
  it('adds 4 hours that were logged offline before a restart', async () => {
    await phone.goOffline();
    await sendNewEntry(ENTRY);
    await findEntryRow(ENTRY.task, 'Waiting to sync');
    await phone.restartApp();
    await screen.findByText('4 h pending');
    await openTab('Logbook');
    await findEntryRow(ENTRY.task, 'Waiting to sync');
    await phone.goOnline();
    await findEntryRow(ENTRY.task, 'Pending');
    await approveAndReturnToLearner();
    expect(await findApprovedHours(4)).toBeVisible();
  });

  it('locks an approved entry', async () => {
    await sendPendingEntry();
    await approveAndReturnToLearner();
    await openEntry(ENTRY.task);
    await screen.findByText(`Signed by ${mentor.fullName}`);
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});

describe('A draft log entry', () => {
  it('shows as pending on its open details once it is sent', async () => {
    await fillNewEntry(ENTRY);
    await pressButton('Save draft');
    await openEntry(ENTRY.task);
    await pressButton('Edit');
    await pressButton('Send to mentor');
    expect(await screen.findByText('Pending')).toBeVisible();
  });
});

describe('A log entry on a faulty connection', () => {
  it.each(['unreachable', 'stalled', 'responsesLost'])(
    'is stored once after the connection was %s',
    async (connection) => {
      await phone.setConnection(connection);
      await sendNewEntry(ENTRY);
      await findEntryRow(ENTRY.task, 'Waiting to sync');
      await phone.setConnection('open');
      await findEntryRow(ENTRY.task, 'Pending');
      expect(await countStoredEntries()).toBe(1);
    },
  );
});
