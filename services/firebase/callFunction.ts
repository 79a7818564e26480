import { httpsCallableFromURL } from 'firebase/functions';
import { REQUEST_TIMEOUT_MS } from '@/services/common/rejectAfterTimeout';
import type { FirebaseConnection } from './connectFirebase';
import { awaitFirebaseRequest } from './firebaseErrors';
import { requireIdToken } from './requireIdToken';

export async function callFunction<Response>(
  { auth, functions, functionsBaseUrl }: FirebaseConnection,
  functionName: string,
  request: object,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Response> {
  await requireIdToken(auth);
  const url = `${functionsBaseUrl}/${functionName}`;
  const callable = httpsCallableFromURL<object, Response>(functions, url, { timeout: timeoutMs });
  const { data } = await awaitFirebaseRequest(callable(request), timeoutMs);
  return data;
}
