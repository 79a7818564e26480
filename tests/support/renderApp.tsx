import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppRoot } from '@/app/AppRoot';
import { createDemoBackendServices } from '@/demo/createDemoServices';
import { FakeAuthService } from '@/dev/fakes/FakeAuthService';
import type { AppServices } from '@/services/Services';
import { createTestDevice, skipOnboarding } from './createTestDevice';
import { TestDateTimePicker } from './TestDateTimePicker';
import { createTestServer, type TestServer } from './testServer';

// The cache's 5-minute garbage collection timers would otherwise keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
notifyManager.setScheduler(queueMicrotask);

interface RenderOptions {
  /** The user who is signed in at the start. Without one, the app opens on the sign-in screen. */
  user?: { id: string };
  /** Defaults to the sample provider without training records. */
  server?: TestServer;
  services?: Partial<AppServices>;
  hasSeenOnboarding?: boolean;
}

export function renderAppRoot(services: AppServices) {
  return render(<AppRoot services={services} dateTimePicker={TestDateTimePicker} />);
}

/** Renders the whole app on the in-memory server, at the server's time. */
export async function renderApp({
  user,
  hasSeenOnboarding = true,
  ...options
}: RenderOptions = {}) {
  const server = options.server ?? (await createTestServer());
  const device = createTestDevice();
  const network = device.connectivity;
  const auth = new FakeAuthService(server);
  const clock = { getNow: () => server.now };
  const backend = network.connectServices(
    createDemoBackendServices(server, clock, () => auth.userId),
  );
  const services = { ...device, ...backend, auth, clock, ...options.services };

  if (user && hasSeenOnboarding) {
    await skipOnboarding(services.storage, user.id);
  }
  auth.setUser(user?.id ?? null);
  await renderAppRoot(services);

  return {
    server,
    services,
    goOffline: () => act(async () => network.setState({ isConnected: false })),
    goOnline: () => act(async () => network.setState({ isConnected: true })),
    async restart() {
      await screen.unmount();
      await renderAppRoot(services);
    },
  };
}

export async function openTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}
