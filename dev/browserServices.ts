import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseConnection, FirebaseSettings } from '@/services/firebase/connectFirebase';
import type { AppServices } from '@/services/Services';

import { FakePushService } from './fakes/FakePushService';
import { browserSharingService } from './standIns/browserSharingService';
import { createBrowserFileServices } from './standIns/createBrowserFileServices';

/** Replaces connectFirebase, whose keychain persistence exists only on a phone. */
export function connectFirebaseInBrowser({
  options,
  functionsBaseUrl,
}: FirebaseSettings): FirebaseConnection {
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  return {
    app,
    auth,
    firestore: getFirestore(app),
    functions: getFunctions(app),
    functionsBaseUrl,
  };
}

/** Returns stand-ins for the services whose native modules throw in a browser. */
export function createBrowserStandIns(): Partial<AppServices> {
  return {
    ...createBrowserFileServices(),
    push: new FakePushService(),
    sharing: browserSharingService,
  };
}
