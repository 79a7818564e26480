import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { getErrorDetails } from '@/domain/common/errors';
import { callFunction } from '@/services/firebase/callFunction';
import type { FirebaseConnection } from '@/services/firebase/connectFirebase';
import { awaitFirebaseRequest } from '@/services/firebase/firebaseErrors';
import { requireIdToken } from '@/services/firebase/requireIdToken';
import type { AuthService } from './AuthService';

export function createFirebaseAuthService(connection: FirebaseConnection): AuthService {
  const { auth } = connection;
  // A code works once, so Retry reuses its token when the sign-in that followed it failed.
  let unusedToken: { code: string; customToken: string } | null = null;

  return {
    onUserChanged: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    async getClaims() {
      const { role, providerId, mfaVerified, auth_time } = (await requireIdToken(auth)).claims;
      return { role, providerId, mfaVerified, authTime: Number(auth_time) };
    },

    async signIn(email, password) {
      const { user } = await awaitFirebaseRequest(
        signInWithEmailAndPassword(auth, email, password),
      );
      return user.uid;
    },

    signOut() {
      unusedToken = null;
      return signOut(auth);
    },

    async sendPasswordReset(email) {
      try {
        await awaitFirebaseRequest(sendPasswordResetEmail(auth, email));
      } catch (error) {
        // The screen must not reveal whether an address has an account.
        if (getErrorDetails(error).code !== 'account.wrong_credentials') {
          throw error;
        }
      }
    },

    requestSignInCode: () => callFunction(connection, 'requestSignInCode', {}),

    async verifySignInCode(code) {
      if (unusedToken?.code !== code) {
        const { customToken } = await callFunction<{ customToken: string }>(
          connection,
          'verifySignInCode',
          { code },
        );
        unusedToken = { code, customToken };
      }
      const { user } = await awaitFirebaseRequest(
        signInWithCustomToken(auth, unusedToken.customToken),
      );
      unusedToken = null;
      return user.uid;
    },
  };
}
