import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { getFunctionsBaseUrl, PROJECT_ID } from '@/dev/ports';
import type { FirebaseConnection, FirebaseSettings } from '@/services/firebase/connectFirebase';

export type EmulatorName = 'auth' | 'firestore' | 'functions';

/** Returns the connection that `connect` creates, pointed at the emulators on host. */
export function connectEmulators(
  host: string,
  getEmulatorPort: (name: EmulatorName) => number,
  connect: (settings: FirebaseSettings) => FirebaseConnection,
): FirebaseConnection {
  const connection = connect({
    options: { projectId: PROJECT_ID, apiKey: 'emulator' },
    functionsBaseUrl: getFunctionsBaseUrl(host, getEmulatorPort('functions')),
  });
  const authUrl = `http://${host}:${getEmulatorPort('auth')}`;
  connectAuthEmulator(connection.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, getEmulatorPort('firestore'));
  return connection;
}
