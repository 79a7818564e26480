import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { getDateBefore } from '@/demo/sampleData/steps';
import { updateDocument } from '@/domain/database/writes';
import { database } from '@/functions/src/common/database';
import { sendCommand } from '@/tests/functions/support/callables';
import { getIdToken, TEST_PASSWORD } from '@/tests/functions/support/idTokens';
import { createTestProvider } from '@/tests/functions/support/testProvider';
import { waitUntil } from '@/tests/functions/support/waitUntil';
import {
  enterEmailedCode,
  signInAs,
  startPhone,
  startPhoneAs,
} from '@/tests/support/acceptance/phones';
import { publishBrakeModule } from '@/tests/support/acceptance/publishBrakeModule';
import { buildSessionsInput } from '@/tests/support/builders/schedule';
import { pressButton } from '@/tests/support/formActions';
import { signIn, signOut, startMfaEnrolment } from '@/tests/support/pages/account';
import { markRestPresent, submitRegister } from '@/tests/support/pages/attendance';
import { findApprovedHours, findEntryRow, sendNewEntry } from '@/tests/support/pages/logbook';
import { fillEvidenceForm, findEvidenceCard } from '@/tests/support/pages/portfolio';
import { openTab } from '@/tests/support/renderApp';

const ENTRIES = [
  { task: 'Road test', startTime: '08:00', endTime: '09:00' },
  { task: 'Oil change', startTime: '09:00', endTime: '10:00' },
  { task: 'Wheel alignment', startTime: '10:00', endTime: '11:00' },
];
const [ENTRY] = ENTRIES;
let provider;
let mentor;
let learner;
let phone;

beforeEach(async () => {
  provider = await createTestProvider();
  mentor = await provider.addUser('mentor');
  ({ learner } = await provider.enrolLearner([mentor]));
});

async function startLearnerPhone() {
  phone = await startPhoneAs(learner);
  await findApprovedHours(0);
}

async function queueEntriesOffline(entries) {
  await phone.goOffline();
  for (const entry of entries) {
    await sendNewEntry(entry);
    await findEntryRow(entry.task, 'Waiting to sync');
  }
}

async function waitForEmptyQueue() {
  await waitUntil(async () =>
    (await phone.device.storage.getAllKeys()).every((key) => !key.startsWith('queue/')),
  );
}

async function expectStoredOnce(entries) {
  await waitForEmptyQueue();
  const storedEntries = await provider.listDocuments('logEntries');
  storedEntries.sort((left, right) => left.startTime.localeCompare(right.startTime));
  expect(storedEntries).toMatchObject(
    entries.map((entry) => ({ ...entry, learnerId: learner.id })),
  );
}

describe('A register on a faulty connection', () => {
  beforeEach(async () => {
    const facilitator = await provider.addUser('facilitator');
    const date = getDateBefore(new Date(), 0);
    await sendCommand(await getIdToken(await provider.addUser('admin')), 'createSessions', {
      ...buildSessionsInput({ sessionId: randomUUID(), facilitatorId: facilitator.id, date }),
      cohortId: provider.cohort.id,
    });
    phone = await startPhoneAs(facilitator);
    await pressButton(/Register not taken/);
    await markRestPresent();
  });

  async function expectRegisterStoredOnce() {
    await waitForEmptyQueue();
    expect(await provider.listDocuments('sessions')).toMatchObject([
      { registerStatus: 'submitted', registerConflictAt: null, attendance: { presentCount: 1 } },
    ]);
  }

  it.each(['unreachable', 'stalled'])(
    'is stored once after the connection was %s',
    async (mode) => {
      phone.setConnection(mode);
      await submitRegister();
      await screen.findByText('Waiting to sync');
      phone.setConnection('open');
      await expectRegisterStoredOnce();
    },
  );

  it('is stored once after a lost response and a restart', async () => {
    phone.proxies.functions.setMode('responsesLost');
    await submitRegister();
    await waitUntil(async () => (await provider.listDocuments('attendanceRecords')).length > 0);
    await phone.restartApp();
    await phone.goOnline();
    await expectRegisterStoredOnce();
  });
});

describe('An upload on a faulty connection', () => {
  const TITLE = 'Front pad replacement';

  beforeEach(async () => {
    await publishBrakeModule(provider);
    await startLearnerPhone();
    await openTab('Portfolio');
    await screen.findByText('No evidence yet');
    await fillEvidenceForm({ title: TITLE });
  });

  async function expectEvidenceStoredOnce() {
    await findEvidenceCard(TITLE, 'Submitted');
    await waitForEmptyQueue();
    expect(await provider.listDocuments('evidence')).toMatchObject([
      { media: [{ sizeBytes: 32_000 }] },
    ]);
  }

  it('is stored once after the connection was cut inside a chunk', async () => {
    phone.proxies.functions.dropAfterBytes(20_000);
    await pressButton('Submit');
    await expectEvidenceStoredOnce();
  });

  it('is stored once after a stall and a restart', async () => {
    phone.setConnection('stalled');
    await pressButton('Submit');
    await findEvidenceCard(TITLE, 'Waiting to sync');
    await phone.restartApp();
    await phone.goOnline();
    await openTab('Portfolio');
    await expectEvidenceStoredOnce();
  });

  it('is stored once after responses were lost', async () => {
    phone.proxies.functions.setMode('responsesLost');
    await pressButton('Submit');
    await waitUntil(async () => (await provider.listDocuments('mediaUploads')).length > 1);
    phone.proxies.functions.setMode('open');
    await expectEvidenceStoredOnce();
  });
});

describe('A 401 with 3 queued items', () => {
  const setRole = (role) => database.commitWrites([updateDocument('users', learner.id, { role })]);

  it('signs the user out, and sends the items after the same user signs in', async () => {
    await startLearnerPhone();
    await queueEntriesOffline(ENTRIES);
    // The function answers 401 to a token whose role is outdated. Firestore stays unreachable.
    await setRole('assessor');
    phone.proxies.functions.setMode('open');
    await screen.findByText(/You were signed out/);

    await setRole('learner');
    await phone.goOnline();
    await signInAs(learner);
    await expectStoredOnce(ENTRIES);
  });
});

describe('A user switch on one phone', () => {
  const [, SECOND_USER_ENTRY] = ENTRIES;

  beforeEach(async () => {
    await startLearnerPhone();
    await queueEntriesOffline([ENTRY]);
    await signOut();
    await screen.findByLabelText('Password');
    await phone.goOnline();
    await signInAs((await provider.enrolLearner([mentor])).learner);
  });

  it("neither shows nor sends the first user's entry", async () => {
    await sendNewEntry(SECOND_USER_ENTRY);
    await findEntryRow(SECOND_USER_ENTRY.task, 'Pending');
    expect(screen.queryByText(ENTRY.task)).toBeNull();
    expect(await provider.listDocuments('logEntries')).toMatchObject([SECOND_USER_ENTRY]);
  });

  it('sends the entry when the first user returns', async () => {
    await signOut();
    await signInAs(learner);
    await expectStoredOnce([ENTRY]);
  });
});

describe('An offline restart with an expired ID token', () => {
  async function expireIdToken() {
    const key = (await phone.keychain.getAllKeys()).find((name) => name.includes('authUser'));
    const authUser = JSON.parse(await phone.keychain.getItem(key));
    authUser.stsTokenManager.expirationTime = Date.now() - 1;
    await phone.keychain.setItem(key, JSON.stringify(authUser));
  }

  beforeEach(async () => {
    await startLearnerPhone();
    await queueEntriesOffline([ENTRY]);
    await expireIdToken();
  });

  it('keeps the user signed in, and sends their entry after a reconnect', async () => {
    await phone.restartApp();
    await screen.findByText('1 h pending');
    await phone.goOnline();
    await expectStoredOnce([ENTRY]);
  });

  it('sends no request without a token while only Auth is unreachable', async () => {
    const { functions } = phone.proxies;
    // The running app still holds a valid token, so it must end before the connection opens.
    await phone.restartApp();
    const { sentByteCount } = functions;
    functions.setMode('open');
    await phone.restartApp();
    await screen.findByText(/offline/i);
    expect(functions.sentByteCount).toBe(sentByteCount);
  });
});

describe('A returning user while every connection stalls', () => {
  beforeEach(async () => {
    await startLearnerPhone();
    phone.setConnection('stalled');
    await phone.restartApp();
  });

  // Closing the SDK would wait for the timeout of its stalled request.
  afterEach(() => phone.setConnection('open'));

  it('sees Home from the cache', async () => {
    expect(await findApprovedHours(0)).toBeVisible();
  });

  it('can log hours, which are sent when the connections recover', async () => {
    await sendNewEntry(ENTRY);
    await findEntryRow(ENTRY.task, 'Waiting to sync');
    phone.setConnection('open');
    await expectStoredOnce([ENTRY]);
  });

  it('stays signed out after a sign-out and a restart', async () => {
    await signOut();
    await screen.findByLabelText('Password');
    await phone.restartApp();
    phone.setConnection('open');
    await waitUntil(async () => (await phone.keychain.getAllKeys()).length === 0);
    expect(screen.getByLabelText('Password')).toBeVisible();
  });
});

describe('A sign-in code that the server accepted before the connection dropped', () => {
  it('signs the user in on Retry', async () => {
    phone = await startPhone();
    await signIn(mentor.email, TEST_PASSWORD);
    await startMfaEnrolment();
    phone.proxies.auth.setMode('unreachable');
    await enterEmailedCode(mentor.email);
    await screen.findByRole('button', { name: 'Retry' });
    phone.proxies.auth.setMode('open');
    await pressButton('Retry');
    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeVisible();
  });
});
