import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { darkTheme } from '@/config/theme';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { FakePushService } from '@/dev/fakes/FakePushService';
import { pressButton, selectOption, toggleSwitch } from '@/tests/support/formActions';
import { openSettings } from '@/tests/support/pages/account';
import { renderApp } from '@/tests/support/renderApp';

const { learner } = sampleUserByRole;

async function renderSettings(services) {
  const app = await renderApp({ user: learner, services });
  await openSettings();
  return app;
}

it('applies the chosen language', async () => {
  await renderSettings();
  await selectOption(/Language/, 'Afrikaans');
  expect(await screen.findByRole('heading', { name: 'Instellings' })).toBeOnTheScreen();
});

it('applies the dark appearance', async () => {
  await renderSettings();
  await selectOption(/Appearance/, 'Dark');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: darkTheme.colors.text,
  });
});

it('keeps the Wi-Fi preference after a restart', async () => {
  const { restart } = await renderSettings();
  await toggleSwitch('Upload on Wi-Fi only');
  await restart();
  await openSettings();
  expect(await screen.findByRole('switch', { name: 'Upload on Wi-Fi only' })).toBeChecked();
});

it('saves two kinds that were muted offline', async () => {
  const { server, goOffline, goOnline } = await renderSettings();
  await screen.findByRole('switch', { name: 'Class reminders' });
  await goOffline();
  await toggleSwitch('Class reminders');
  await toggleSwitch('Document alerts');
  await goOnline();
  await waitFor(async () =>
    expect(await server.getDocument('userSettings', learner.id)).toMatchObject({
      mutedNotificationKinds: ['class_reminder', 'document_alert'],
    }),
  );
});

it('links to the system settings when notification permission is denied', async () => {
  const push = new FakePushService();
  push.permission = 'denied';
  await renderSettings({ push });
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

it('opens the privacy notice', async () => {
  await renderSettings();
  await pressButton(/Privacy notice/);
  expect(await screen.findByText(/stored in South Africa/)).toBeOnTheScreen();
});
