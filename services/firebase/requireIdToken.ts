import type { Auth, IdTokenResult } from 'firebase/auth';
import { AppError } from '@/domain/common/errors';
import { awaitFirebaseRequest } from './firebaseErrors';

/**
 * Call it before an authenticated request. When a token refresh fails, the SDK sends the request
 * without a token, and the resulting 401 would sign out a user who is only offline.
 */
export async function requireIdToken(auth: Auth): Promise<IdTokenResult> {
  await awaitFirebaseRequest(auth.authStateReady());
  const user = auth.currentUser;
  const idToken = user && (await awaitFirebaseRequest(user.getIdTokenResult()));
  if (!idToken || auth.currentUser?.uid !== user.uid) {
    throw new AppError('common.unauthenticated', 'the user who started the request is signed out');
  }
  return idToken;
}
