import { createDemoDatabase } from '@/demo/backend/createDemoDatabase';
import { FAKE_PASSWORD, FAKE_SIGN_IN_CODE, FakeAuthService } from '@/dev/fakes/FakeAuthService';
import { isSessionError } from '@/domain/common/errors';
import type { User } from '@/domain/people/types';
import { createTestDevice } from '@/tests/support/createTestDevice';
import { AppProcess } from './AppProcess';
import { FaultyConnection } from './FaultyConnection';
import { FaultyStorage } from './FaultyStorage';
import type { Model } from './Model';
import type { ObservedServer } from './ObservedServer';

/** Runs the real AuthStore, and through it the real session, queue, transport and uploader. */
export class SimulatedPhone {
  readonly device = createTestDevice();
  readonly connection = new FaultyConnection();
  readonly storage = new FaultyStorage();
  app: AppProcess;
  private readonly auth: FakeAuthService;
  /** The users who signed out or received a 401 since they last signed in. */
  private readonly expectedSignOutUserIds = new Set<string>();

  /** user is the person who holds the phone, whether signed in or not. */
  constructor(
    private readonly server: ObservedServer,
    private readonly model: Model,
    public user: User,
  ) {
    this.auth = new FakeAuthService(server);
    this.startApp();
  }

  getAuthState() {
    return this.app.authStore.getValue();
  }

  async switchUser(user: User) {
    const { authStore } = this.app;
    this.expectedSignOutUserIds.add(this.user.id);
    this.user = user;
    await authStore.signOut();
    this.device.connectivity.setState({ isConnected: true });
    await authStore.signIn(user.email, FAKE_PASSWORD);
    if (user.role !== 'learner') {
      await authStore.verifySignInCode(FAKE_SIGN_IN_CODE);
    }
    this.expectedSignOutUserIds.delete(user.id);
  }

  private startApp() {
    const { auth, device, server, storage } = this;
    const backend = device.connectivity.connectServices({
      commands: this.connectMethods(['execute']),
      mediaStore: this.connectMethods(['createUpload', 'putChunk', 'complete']),
      database: {
        ...createDemoDatabase(server, device.clock),
        ...this.connectMethods(['applyOwnerWrite', 'listDocuments']),
      },
    });
    const services = { ...device, ...backend, auth, storage, random: server.random };
    this.app = new AppProcess(services, () => this.startApp());
    this.reportUnexpectedSignOuts(this.app);
    this.model.observeTask(this.app.authStore.start());
  }

  private connectMethods(methodNames: string[]) {
    return Object.fromEntries(
      methodNames.map((name) => [name, (...parameters) => this.sendRequest(name, parameters)]),
    );
  }

  /** Like the SDK, sends the token of whoever is signed in when the request starts. */
  private async sendRequest(methodName: string, parameters: unknown[]) {
    const actorId = this.auth.requireUserId();
    const endpoint = this.server.getEndpoints(actorId)[methodName];
    try {
      return await this.connection.sendRequest(() => endpoint(...parameters));
    } catch (error) {
      if (isSessionError(error)) {
        this.expectedSignOutUserIds.add(actorId);
      }
      throw error;
    }
  }

  private reportUnexpectedSignOuts(app: AppProcess) {
    let signedInUserId: string | undefined;
    app.authStore.subscribe(() => {
      const { user } = app.authStore.getValue();
      const isSignOut = signedInUserId && !user && !app.isKilled;
      if (isSignOut && !this.expectedSignOutUserIds.has(signedInUserId)) {
        this.model.violations.push(`userId ${signedInUserId} was signed out without a 401`);
      }
      signedInUserId = user?.id;
    });
  }
}
