import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createServices } from '@/services/createServices';
import { connectFirebase } from '@/services/firebase/connectFirebase';
import type { MediaStore } from '@/services/media/MediaStore';
import type { AppServices } from '@/services/Services';
import { secureStorage } from '@/services/storage/secureStorage';

import { connectFirebaseInBrowser, createBrowserStandIns } from './browserServices';
import { connectEmulators, type EmulatorName } from './emulators/connectEmulators';
import { FakeMediaStore, type FakeMediaMode } from './fakes/FakeMediaStore';
import { FakePushService } from './fakes/FakePushService';
import { getPort } from './ports';
import { installBarcodeDetector } from './standIns/installBarcodeDetector';

const FAKE_MEDIA_MODES: FakeMediaMode[] = ['normal', 'slow', 'failing', 'refusing'];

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
  installBarcodeDetector();
  const connection = connectEmulators(location.hostname, getEmulatorPort, connectFirebaseInBrowser);
  return { ...createServices(connection), ...createBrowserStandIns() };
}

function addMediaFaults(mediaStore: MediaStore, modeName: string): MediaStore {
  const mode = FAKE_MEDIA_MODES.find((candidate) => candidate === modeName);
  if (!mode) {
    throw new Error(
      `EXPO_PUBLIC_FAKE_MEDIA "${modeName}" is not one of ${FAKE_MEDIA_MODES.join(', ')}`,
    );
  }
  return new FakeMediaStore(mediaStore, mode);
}

/** Returns the real services, connected to the emulators on the computer that runs Metro. */
export function createDevelopmentServices(): AppServices {
  const services = Platform.OS === 'web' ? createPreviewServices() : createPhoneServices();
  if (process.env.EXPO_PUBLIC_FAKE_MEDIA) {
    services.mediaStore = addMediaFaults(services.mediaStore, process.env.EXPO_PUBLIC_FAKE_MEDIA);
  }
  if (process.env.EXPO_PUBLIC_FAKE_PUSH) {
    services.push = new FakePushService();
  }
  return services;
}
