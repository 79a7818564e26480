import { createSerialRunner } from '@/domain/common/createSerialRunner';
import {
  AppError,
  getErrorDetails,
  isSessionError,
  type ErrorDetails,
} from '@/domain/common/errors';
import type { Unsubscribe } from '@/domain/common/types';
import {
  assertSignInCurrent,
  isSignInCodeRequired,
  type TokenClaims,
} from '@/domain/people/checkAccess';
import type { User } from '@/domain/people/types';
import { logFailure } from '@/services/common/logFailure';
import { Observable } from '@/services/common/Observable';
import { waitForData, watchWithRestart, type Watch } from '@/services/database/listeners';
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
/** Holds the user from the start of a sign-out to its end, so that a restart can finish it. */
const SIGNING_OUT_KEY = 'signingOut';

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
  private isRunning = false;
  private isSigningOut = false;
  private unsubscribeFromAuth?: Unsubscribe;
  private unsubscribeFromProfile?: Unsubscribe;

  constructor(private readonly services: AppServices) {
    super({ status: 'starting' });
    this.profileStorage = new StorageNamespace(services.storage, 'auth/');
  }

  /** Opens a returning user's session from the device alone. The server confirms it afterwards. */
  start(): Promise<void> {
    return this.runTransition(async () => {
      this.isRunning = true;
      try {
        this.setValue(await this.restoreState());
      } catch (error) {
        this.setValue({ status: 'signedOut', reason: getErrorDetails(error) });
      }
      this.unsubscribeFromAuth = this.services.auth.onUserChanged((userId) =>
        this.watchUser(userId),
      );
    });
  }

  stop(): Promise<void> {
    return this.runTransition(async () => {
      this.isRunning = false;
      this.unsubscribeFromAuth?.();
      this.stopWatchingUser();
      this.getSession()?.close();
    });
  }

  async signIn(email: string, password: string): Promise<void> {
    const userId = await this.services.auth.signIn(email, password);
    // Firebase Auth reports no change when it still holds this user.
    if (userId !== this.authUserId) {
      this.watchUser(userId);
    }
    const [user, claims] = await Promise.all([
      waitForData(this.createProfileWatch(userId)),
      this.services.auth.getClaims(),
    ]);
    await this.applySignIn(user, claims);
  }

  sendPasswordReset(email: string): Promise<void> {
    return this.services.auth.sendPasswordReset(email);
  }

  requestSignInCode(): Promise<{ resendAfterSeconds: number }> {
    return this.services.auth.requestSignInCode();
  }

  async verifySignInCode(code: string): Promise<void> {
    await this.services.auth.verifySignInCode(code);
    // A code works once, so no request that can fail follows it.
    const user = this.getUser();
    if (user) {
      await this.applyProfile(user);
    }
  }

  /** Clears cached server data. The user's queue and drafts stay for their next sign-in. */
  async signOut(reason: ErrorDetails | null = null): Promise<void> {
    this.stopWatchingUser();
    this.isSigningOut = true;
    const localSignOut = this.runTransition(async () => {
      const user = this.getUser();
      const session = this.getSession();
      if (user) {
        await logFailure(
          'Storing the sign-out',
          this.profileStorage.writeValue(SIGNING_OUT_KEY, user),
        );
      }
      await this.removeStoredUser(PROFILE_KEY);
      this.setValue({ status: 'signedOut', reason });
      this.isSigningOut = false;
      await session?.closeAndClearCache();
    });
    await Promise.all([localSignOut, this.signOutOfFirebase()]);
  }

  private async restoreState(): Promise<AuthState> {
    const signingOutUser = await this.profileStorage.readValue(SIGNING_OUT_KEY);
    if (signingOutUser) {
      void this.signOutOfFirebase();
      await this.removeStoredUser(PROFILE_KEY);
      await UserSession.clearCachedData(this.services, signingOutUser);
      return { status: 'signedOut', reason: null };
    }
    const user = await this.profileStorage.readValue(PROFILE_KEY);
    return user
      ? { status: 'signedIn', user, session: await this.openSession(user) }
      : { status: 'signedOut', reason: null };
  }

  /** Firebase Auth first finishes restoring its user, which takes up to 60 s on a stalled network. */
  private signOutOfFirebase(): Promise<void> {
    const signOut = this.services.auth.signOut().then(() =>
      this.runTransition(async () => {
        // After stop, the key belongs to the next AuthStore.
        if (this.isRunning) {
          await this.removeStoredUser(SIGNING_OUT_KEY);
        }
      }),
    );
    return logFailure('Signing out of Firebase Auth', signOut);
  }

  private removeStoredUser(key: string): Promise<void> {
    return logFailure(`Removing key ${key}`, this.profileStorage.removeValue(key));
  }

  private getUser(): User | undefined {
    const state = this.getValue();
    return 'user' in state ? state.user : undefined;
  }

  private getSession(): UserSession | undefined {
    const state = this.getValue();
    return state.status === 'signedIn' ? state.session : undefined;
  }

  private openSession(user: User): Promise<UserSession> {
    return UserSession.open(this.services, user, (error) => this.handleError(error));
  }

  private handleError(error: unknown): void {
    // A sign-out fails the requests in progress, and their errors must not replace its reason.
    if (isSessionError(error) && !this.isSigningOut) {
      void this.signOut(getErrorDetails(error));
    }
  }

  private stopWatchingUser(): void {
    this.unsubscribeFromProfile?.();
    this.unsubscribeFromProfile = undefined;
    this.authUserId = null;
  }

  private watchUser(userId: string | null): void {
    this.stopWatchingUser();
    this.authUserId = userId;
    void this.runTransition(async () => {
      const user = this.getUser();
      if (user && user.id !== this.authUserId) {
        void this.signOut({ code: 'common.unauthenticated', params: {} });
      }
    });
    if (!userId) {
      return;
    }
    const onError = (error: unknown): void => {
      if (userId === this.authUserId) {
        this.handleError(error);
      }
    };
    this.unsubscribeFromProfile = watchWithRestart(this.createProfileWatch(userId), {
      onData: (user) => this.applyProfile(user).catch(onError),
      onError,
    });
  }

  private createProfileWatch(userId: string): Watch<User | null> {
    return ({ onData, onError }) =>
      this.services.database.watchDocument('users', userId, {
        onData,
        onError: (error) => onError(convertProfileError(error)),
      });
  }

  private async applyProfile(user: User | null): Promise<void> {
    await this.applySignIn(user, await this.services.auth.getClaims());
  }

  private async applySignIn(user: User | null, claims: TokenClaims): Promise<void> {
    assertSignInCurrent(user, claims);
    await this.runTransition(async () => {
      if (user.id !== this.authUserId) {
        return;
      }
      if (isSignInCodeRequired(user, claims)) {
        this.getSession()?.close();
        this.setValue({ status: 'codeRequired', user });
        await this.removeStoredUser(PROFILE_KEY);
        return;
      }
      const session = this.getSession() ?? (await this.openSession(user));
      this.setValue({ status: 'signedIn', user, session });
      await logFailure('Storing the profile', this.profileStorage.writeValue(PROFILE_KEY, user));
    });
  }
}
