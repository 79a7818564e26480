import { createDemoPersistentServices } from '@/demo/createDemoServices';
import { createFakeFileServices } from '@/dev/fakes/createFakeFileServices';
import { FakeNetwork } from '@/dev/fakes/FakeNetwork';
import { systemClock } from '@/services/device/Clock';
import { DEFAULT_USER_PREFERENCES } from '@/services/storage/preferences';
import { PreferenceStore } from '@/services/storage/PreferenceStore';
import { FakeSharingService } from './FakeSharingService';
import { testRandom } from './testServer';

/** Returns every service of a phone except those that reach the server. */
export function createTestDevice() {
  return {
    ...createDemoPersistentServices(),
    ...createFakeFileServices(),
    clock: systemClock,
    connectivity: new FakeNetwork(),
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn() },
    random: testRandom,
    sharing: new FakeSharingService(),
    speech: { speak: jest.fn(async () => {}) },
  };
}

export function skipOnboarding(storage, userId) {
  const preferences = new PreferenceStore(storage, `users/${userId}`, DEFAULT_USER_PREFERENCES);
  return preferences.update({ hasSeenOnboarding: true });
}
