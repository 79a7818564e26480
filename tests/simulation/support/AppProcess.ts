import { AuthStore } from '@/services/auth/AuthStore';
import type { AppServices } from '@/services/Services';

const STATEFUL_SERVICE_NAMES = ['auth', 'commands', 'database', 'mediaStore', 'storage'];

/** One run of the app. Once killed, it runs no cleanup and reaches neither storage nor server. */
export class AppProcess {
  readonly authStore: AuthStore;
  /** The storage write after this many kills the process in place of taking effect. */
  remainingWriteCount = Infinity;
  isKilled = false;

  constructor(
    services: AppServices,
    private readonly onKilled: () => void,
  ) {
    const guardedServices = STATEFUL_SERVICE_NAMES.map((name) => [
      name,
      this.guardService(services[name]),
    ]);
    this.authStore = new AuthStore({ ...services, ...Object.fromEntries(guardedServices) });
  }

  kill() {
    this.isKilled = true;
    this.onKilled();
  }

  private guardService(service: object) {
    return new Proxy(service, {
      get:
        (_, methodName: string) =>
        (...parameters) =>
          this.callMethod(service, methodName, parameters),
    });
  }

  private callMethod(service: object, methodName: string, parameters: unknown[]) {
    const isWrite = methodName === 'setItem' || methodName === 'removeItem';
    if (isWrite && !this.isKilled && this.remainingWriteCount-- === 0) {
      this.kill();
    }
    if (this.isKilled) {
      const isSubscription = /^(on|watch)/.test(methodName);
      return isSubscription ? () => {} : new Promise(() => {});
    }
    return service[methodName](...parameters);
  }
}
