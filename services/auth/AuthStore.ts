import { createSerialRunner } from '@/domain/common/createSerialRunner';
import {
  AppError,
  getErrorDetails,
  isSessionError,
  type ErrorDetails,
} from '@/domain/common/errors';
import type { Unsubscribe } from '@/domain/common/types';
import { assertSignInCurrent, isSignInCodeRequired } from '@/domain/people/checkAccess';
import type { User } from '@/domain/people/types';
import { Observable } from '@/services/common/Observable';
import type { AppServices } from '@/services/Services';
import { UserSession } from '@/services/session/UserSession';
import { StorageNamespace } from '@/services/storage/StorageNamespace';

export type AuthState =
  | { status: 'starting' }
  /** reason is set when the server ended the sign-in. */
  | { status: 'signedOut'; reason: ErrorDetails | null }
  | { status: 'codeRequired'; user: User }
  | { status: 'signedIn'; user: User; session: UserSession };

const PROFILE_KEY = 'profile';

/** The rules refuse a user's own document only when it is missing or deactivated. */
function convertProfileError(error: unknown): unknown {
  return getErrorDetails(error).code === 'common.permission_denied'
    ? new AppError('common.account_disabled', "the rules refuse the user's own document")
    : error;
}

/** Decides who is signed in, from Firebase Auth, the user document and a cached copy of it. */
export class AuthStore extends Observable<AuthState> {
  private readonly profileStorage: StorageNamespace<User>;
  // A transition reads and writes device storage; two at once could open two sessions.
  private readonly runTransition = createSerialRunner();
  private authUserId: string | null = null;
  private unsubscribeFromAuth?: Unsubscribe;
  private unsubscribeFromProfile?: Unsubscribe;

  constructor(private readonly services: AppServices) {
    super({ status: 'starting' });
    this.profileStorage = new StorageNamespace(services.storage, 'auth/');
  }

  /** Opens a returning user's session from the device alone. The server confirms it afterwards. */
  start(): Promise<void> {
    return this.runTransition(async () => {
      const user = await this.profileStorage.readValue(PROFILE_KEY);
      if (user) {
        this.setValue({ status: 'signedIn', user, session: await this.openSession(user) });
      } else {
        this.setValue({ status: 'signedOut', reason: null });
      }
      this.unsubscribeFromAuth = this.services.auth.onUserChanged((userId) =>
        this.watchUser(userId),
      );
    });
  }

  stop(): Promise<void> {
    return this.runTransition(async () => {
      this.unsubscribeFromAuth?.();
      this.stopWatchingUser();
      this.getSession()?.close();
    });
  }

  async signIn(email: string, password: string): Promise<void> {
    await this.loadProfile(await this.services.auth.signIn(email, password));
  }

  sendPasswordReset(email: string): Promise<void> {
    return this.services.auth.sendPasswordReset(email);
  }

  requestSignInCode(): Promise<{ resendAfterSeconds: number }> {
    return this.services.auth.requestSignInCode();
  }

  async verifySignInCode(code: string): Promise<void> {
    await this.loadProfile(await this.services.auth.verifySignInCode(code));
  }

  /** Clears cached server data. The user's queue and drafts stay for their next sign-in. */
  async signOut(reason: ErrorDetails | null = null): Promise<void> {
    this.stopWatchingUser();
    const localSignOut = this.runTransition(async () => {
      const session = this.getSession();
      await this.profileStorage.removeValue(PROFILE_KEY);
      this.setValue({ status: 'signedOut', reason });
      await session?.closeAndClearCache();
    });
    await Promise.all([localSignOut, this.services.auth.signOut()]);
  }

  private getSession(): UserSession | undefined {
    const state = this.getValue();
    return state.status === 'signedIn' ? state.session : undefined;
  }

  private openSession(user: User): Promise<UserSession> {
    return UserSession.open(this.services, user, (error) => this.handleError(error));
  }

  private handleError(error: unknown): void {
    if (isSessionError(error)) {
      void this.signOut(getErrorDetails(error));
    }
  }

  private stopWatchingUser(): void {
    this.unsubscribeFromProfile?.();
    this.authUserId = null;
  }

  private watchUser(userId: string | null): void {
    this.stopWatchingUser();
    this.authUserId = userId;
    void this.runTransition(async () => {
      const state = this.getValue();
      if ('user' in state && state.user.id !== this.authUserId) {
        void this.signOut({ code: 'common.unauthenticated', params: {} });
      }
    });
    if (userId) {
      this.unsubscribeFromProfile = this.services.database.watchDocument('users', userId, {
        onData: (user) => this.applyProfile(user).catch((error) => this.handleError(error)),
        onError: (error) => this.handleError(convertProfileError(error)),
      });
    }
  }

  /** Unlike the listener, rejects when the server is unreachable, so that the form can offer Retry. */
  private async loadProfile(userId: string): Promise<void> {
    try {
      await this.applyProfile(await this.services.database.getDocument('users', userId));
    } catch (error) {
      throw convertProfileError(error);
    }
  }

  private async applyProfile(user: User | null): Promise<void> {
    const claims = await this.services.auth.getClaims();
    assertSignInCurrent(user, claims);
    await this.runTransition(async () => {
      if (user.id !== this.authUserId) {
        return;
      }
      if (isSignInCodeRequired(user, claims)) {
        this.getSession()?.close();
        this.setValue({ status: 'codeRequired', user });
        return;
      }
      const session = this.getSession() ?? (await this.openSession(user));
      this.setValue({ status: 'signedIn', user, session });
      await this.profileStorage.writeValue(PROFILE_KEY, user);
    });
  }
}
