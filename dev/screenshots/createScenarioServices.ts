import { MemoryServer } from '@/demo/backend/MemoryServer';
import { createDemoBackendServices, createDemoPersistentServices } from '@/demo/createDemoServices';
import { createSampleServer, createSampleSetupWrites } from '@/demo/sampleData/createSampleServer';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { createBrowserStandIns } from '@/dev/browserServices';
import { FakeAuthService } from '@/dev/fakes/FakeAuthService';
import { FakeNetwork } from '@/dev/fakes/FakeNetwork';
import type { RandomSource } from '@/domain/common/random';
import { requireDocument } from '@/domain/database/reader';
import { deleteDocument } from '@/domain/database/writes';
import type { Clock } from '@/services/device/Clock';
import type { AppServices } from '@/services/Services';
import { DEFAULT_USER_PREFERENCES } from '@/services/storage/preferences';
import { PreferenceStore } from '@/services/storage/PreferenceStore';
import { StorageNamespace } from '@/services/storage/StorageNamespace';

import { emulateFontScale } from './emulateFontScale';
import { SCENARIO_NOW, type NetworkCondition, type ScenarioSetup } from './types';

async function createServer(
  { hasHistory = true, emptyCollections = [], writes = [] }: ScenarioSetup,
  random: RandomSource,
): Promise<MemoryServer> {
  const server = hasHistory
    ? await createSampleServer(SCENARIO_NOW, random)
    : new MemoryServer(random);
  const { database } = server;
  if (!hasHistory) await database.commitWrites(createSampleSetupWrites(SCENARIO_NOW));
  const deletions = database
    .exportWrites()
    .filter(({ collection }) => emptyCollections.includes(collection))
    .map(({ collection, id }) => deleteDocument(collection, id));
  await database.commitWrites([...deletions, ...writes]);
  return server;
}

/** Replaces Firebase with demo mode's backend, behind a network that the scenario controls. */
export async function createScenarioServices(
  setup: ScenarioSetup,
  previewServices: AppServices,
): Promise<AppServices> {
  const server = await createServer(setup, previewServices.random);
  const auth = new FakeAuthService(server);
  const network = new FakeNetwork();
  const clock: Clock = { getNow: () => SCENARIO_NOW };
  const services: AppServices = {
    ...previewServices,
    ...createDemoPersistentServices(),
    ...createBrowserStandIns(),
    ...network.connectServices(
      createDemoBackendServices(server, clock, () => auth.requireUserId()),
    ),
    auth,
    clock,
    connectivity: network,
  };

  const userId = setup.userId ?? (setup.role && sampleUserByRole[setup.role].id);
  if (userId) {
    const preferences = new PreferenceStore(
      services.storage,
      `users/${userId}`,
      DEFAULT_USER_PREFERENCES,
    );
    await preferences.update({ hasSeenOnboarding: setup.hasSeenOnboarding ?? true });
    // A returning user's cached profile, with which the app opens whatever the network does.
    const user = await requireDocument(server.database, 'users', userId);
    await new StorageNamespace(services.storage, 'auth/').writeValue('profile', user);
    auth.setUser(userId);
  }

  async function setNetwork(condition: NetworkCondition): Promise<void> {
    const isConnected = condition !== 'offline';
    if (isConnected) network.serverState = condition;
    if (isConnected !== (await network.getState()).isConnected) network.setState({ isConnected });
  }

  await setNetwork(setup.network ?? 'healthy');
  globalThis.scenarioRuntime = {
    network,
    server,
    services,
    setFontScale: emulateFontScale(),
    setNetwork,
  };
  return services;
}
