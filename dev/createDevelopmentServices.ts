import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createServices } from '@/services/createServices';
import { connectFirebase } from '@/services/firebase/connectFirebase';
import type { AppServices } from '@/services/Services';
import { secureStorage } from '@/services/storage/secureStorage';

import { connectFirebaseInBrowser, createBrowserStandIns } from './browserServices';
import { connectEmulators, type EmulatorName } from './emulators/connectEmulators';
import { FakePushService } from './fakes/FakePushService';
import { getPort } from './ports';

function getEmulatorPort(name: EmulatorName): number {
  return getPort(name, Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0));
}

function createPhoneServices(): AppServices {
  const metroHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
  return createServices(
    connectEmulators(metroHost, getEmulatorPort, (settings) =>
      connectFirebase(settings, secureStorage),
    ),
  );
}

function createPreviewServices(): AppServices {
  const connection = connectEmulators(location.hostname, getEmulatorPort, connectFirebaseInBrowser);
  return { ...createServices(connection), ...createBrowserStandIns() };
}

/** Returns the fakes that EXPO_PUBLIC_FAKES names, as in `EXPO_PUBLIC_FAKES=media,push`. */
function createRequestedFakes(): Partial<AppServices> {
  const fakeNames = process.env.EXPO_PUBLIC_FAKES?.split(',') ?? [];
  return { ...(fakeNames.includes('push') && { push: new FakePushService() }) };
}

/** Returns the real services, connected to the emulators on the computer that runs Metro. */
export function createDevelopmentServices(): AppServices {
  const services = Platform.OS === 'web' ? createPreviewServices() : createPhoneServices();
  return { ...services, ...createRequestedFakes() };
}
