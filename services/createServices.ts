import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { systemClock } from './device/Clock';
import { netInfoConnectivity } from './device/Connectivity';
import { expoHaptics } from './device/Haptics';
import { expoFileServices } from './files/expoFileServices';
import type { FirebaseConnection } from './firebase/connectFirebase';
import { createFirebaseServices } from './firebase/createFirebaseServices';
import { ExpoPushService } from './push/ExpoPushService';
import type { AppServices } from './Services';
import { expoSharingService } from './sharing/expoSharingService';
import { expoSpeech } from './speech/expoSpeech';

export function createServices(connection: FirebaseConnection): AppServices {
  return {
    ...createFirebaseServices(connection),
    ...expoFileServices,
    clock: systemClock,
    connectivity: netInfoConnectivity,
    haptics: expoHaptics,
    push: new ExpoPushService(),
    random: { getBytes: getRandomBytes },
    sharing: expoSharingService,
    speech: expoSpeech,
    storage: AsyncStorage,
  };
}
