import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SessionContext } from '@/contexts/SessionContext';
import { createDemoBackendServices } from '@/demo/createDemoServices';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { UserSession } from '@/services/session/UserSession';
import { createTestDevice } from './createTestDevice';
import { renderComponent } from './renderComponent';
import type { TestServer } from './testServer';

const { learner } = sampleUserByRole;

export function createLearnerServices(server: TestServer) {
  const device = createTestDevice();
  const backend = createDemoBackendServices(server, { getNow: () => server.now }, () => learner.id);
  return { ...device, ...device.connectivity.connectServices(backend) };
}

/** Renders one component for the sample learner, and returns the session that it opened. */
export async function renderInSession(element, services) {
  const session = await UserSession.open(services, learner, () => {});
  await renderComponent(
    <ServicesContext value={services}>
      <SessionContext value={{ user: learner, session, isDemo: false, signOut() {} }}>
        <QueryClientProvider client={session.queryClient}>
          <NavigationContainer>{element}</NavigationContainer>
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>,
  );
  return session;
}
