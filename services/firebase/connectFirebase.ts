import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { FIREBASE_REGION } from '@/domain/common/region';
import type { SecureStorage } from '@/services/storage/secureStorage';

export interface FirebaseSettings {
  options: FirebaseOptions;
  /** The URL under which the functions are served, without a trailing slash. */
  functionsBaseUrl: string;
}

export interface FirebaseConnection {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsBaseUrl: string;
}

export function connectFirebase(
  { options, functionsBaseUrl }: FirebaseSettings,
  authStorage: SecureStorage,
): FirebaseConnection {
  const app = initializeApp(options);
  return {
    app,
    auth: initializeAuth(app, { persistence: getReactNativePersistence(authStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FIREBASE_REGION),
    functionsBaseUrl,
  };
}
