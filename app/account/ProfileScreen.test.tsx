import { screen } from '@testing-library/react-native';
import { createSampleEnrolment } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { chooseOption, pressButton, toggleSwitch } from '@/tests/support/formActions';
import { openSettings, signOut } from '@/tests/support/pages/account';
import { openTab, renderApp } from '@/tests/support/renderApp';
import { createTestServer, NOW } from '@/tests/support/testServer';

const { learner } = sampleUserByRole;
const IDENTITY_NUMBER = '0301155009087';

async function revealIdentityNumber() {
  const app = await renderApp({ user: learner });
  const { id, providerId } = learner;
  await app.server.setDocument('userIdentities', {
    id,
    providerId,
    identityNumber: IDENTITY_NUMBER,
  });
  await openTab('Profile');
  await pressButton('Show my number');
  await screen.findByText(IDENTITY_NUMBER);
  return app;
}

it('hides a revealed identity number again', async () => {
  await revealIdentityNumber();
  await pressButton('Hide my number');
  expect(screen.queryByText(IDENTITY_NUMBER)).toBeNull();
});

it('keeps the identity number out of device storage', async () => {
  const { storage } = (await revealIdentityNumber()).services;
  const values = await Promise.all((await storage.getAllKeys()).map((key) => storage.getItem(key)));
  expect(values.join()).not.toContain(IDENTITY_NUMBER);
});

it('switches between the enrolments of a learner', async () => {
  const server = await createTestServer();
  await server.setDocument('enrolments', {
    ...createSampleEnrolment(learner, NOW),
    id: 'welding',
    programmeTitle: 'Welder',
    status: 'completed',
  });
  await renderApp({ user: learner, server });
  await openTab('Profile');
  await pressButton(/Switch programme/);
  await chooseOption('Welder');
  expect(await screen.findByRole('button', { name: /Enrolment.*Welder/ })).toBeOnTheScreen();
});

it('returns to the sign-in screen after signing out', async () => {
  await renderApp({ user: learner });
  await signOut();
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

it('states the number of unsent items before signing out', async () => {
  const { goOffline } = await renderApp({ user: learner });
  await openSettings();
  await screen.findByRole('switch', { name: 'Class reminders' });
  await goOffline();
  await toggleSwitch('Class reminders');
  await pressButton('Back');
  await pressButton('Sign out');
  expect(await screen.findByText(/1 item has not been sent/)).toBeOnTheScreen();
});
