import type { Unsubscribe } from '@/domain/common/types';
import type { TokenClaims } from '@/domain/people/checkAccess';

export interface AuthService {
  /** First fires once the stored sign-in is restored, which can wait for the network. */
  onUserChanged(listener: (userId: string | null) => void): Unsubscribe;
  getClaims(): Promise<TokenClaims>;
  /** Resolves to the user's id. */
  signIn(email: string, password: string): Promise<string>;
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  requestSignInCode(): Promise<{ resendAfterSeconds: number }>;
  /** Replaces the password sign-in with one that has passed the code. Resolves to the user's id. */
  verifySignInCode(code: string): Promise<string>;
}
