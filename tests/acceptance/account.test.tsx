import { screen } from '@testing-library/react-native';

import { updateDocument } from '@/domain/database/writes';
import { database } from '@/functions/src/common/database';
import { TEST_PASSWORD } from '@/tests/functions/support/idTokens';
import { createTestProvider } from '@/tests/functions/support/testProvider';
import { signInAs, startPhone, startPhoneAs } from '@/tests/support/acceptance/phones';
import { pressButton } from '@/tests/support/formActions';
import { signIn } from '@/tests/support/pages/account';
import { fillNewEntry, findEntryRow } from '@/tests/support/pages/logbook';
import { openTab } from '@/tests/support/renderApp';

async function createLearner() {
  const provider = await createTestProvider();
  const { learner } = await provider.enrolLearner([await provider.addUser('mentor')]);
  return learner;
}

function updateUser(user, fields) {
  return database.commitWrites([updateDocument('users', user.id, fields)]);
}

/** Sends an entry with a token whose role the server no longer accepts, which gives a 401. */
async function sendEntryWithOutdatedToken(learner) {
  const phone = await startPhoneAs(learner);
  await fillNewEntry();
  // Otherwise the listener on the user document would report the change first.
  phone.proxies.firestore.setMode('unreachable');
  await updateUser(learner, { role: 'assessor' });
  await pressButton('Send to mentor');
  return phone;
}

describe('Sign-in', () => {
  it('accepts an email typed with capitals and a trailing space', async () => {
    const learner = await createLearner();
    await startPhone();
    await signIn(`${learner.email.toUpperCase()} `, TEST_PASSWORD);
    expect(await screen.findByText('Know where you stand')).toBeOnTheScreen();
  });

  it('refuses a wrong password', async () => {
    const learner = await createLearner();
    await startPhone();
    await signIn(learner.email, 'wrong-password');
    expect(await screen.findByText('The email or password is incorrect.')).toBeOnTheScreen();
  });

  it('succeeds on Retry after the server was unreachable', async () => {
    const learner = await createLearner();
    const phone = await startPhone();
    phone.setConnection('unreachable');
    await signIn(learner.email, TEST_PASSWORD);
    await screen.findByText('We couldn’t sign you in');
    phone.setConnection('open');
    await pressButton('Retry');
    expect(await screen.findByText('Know where you stand')).toBeOnTheScreen();
  });

  it('keeps a staff member signed in after a restart without a connection', async () => {
    const provider = await createTestProvider();
    const phone = await startPhoneAs(await provider.addUser('mentor'));
    await phone.goOffline();
    await phone.restartApp();
    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });
});

describe('A deactivated account', () => {
  it('cannot sign in', async () => {
    const learner = await createLearner();
    await updateUser(learner, { active: false });
    await startPhone();
    await signIn(learner.email, TEST_PASSWORD);
    expect(await screen.findByText('Your provider has disabled this account.')).toBeOnTheScreen();
  });

  it('is signed out at once', async () => {
    const learner = await createLearner();
    await startPhoneAs(learner);
    await updateUser(learner, { active: false });
    expect(await screen.findByText('Your provider has disabled this account.')).toBeOnTheScreen();
  });
});

describe('A 401 response', () => {
  it('signs the user out', async () => {
    await sendEntryWithOutdatedToken(await createLearner());
    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });

  it('keeps the refused entry and sends it after the next sign-in', async () => {
    const learner = await createLearner();
    const phone = await sendEntryWithOutdatedToken(learner);
    await screen.findByText(/You were signed out/);
    await updateUser(learner, { role: 'learner' });
    phone.setConnection('open');
    await signInAs(learner);
    await openTab('Logbook');
    expect(await findEntryRow('Road test', 'Pending')).toBeOnTheScreen();
  });
});
