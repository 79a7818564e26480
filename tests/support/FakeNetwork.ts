import { AppError } from '@/domain/common/errors';
import type { Connectivity, NetworkState } from '@/services/device/Connectivity';

/** Stands between the app and an in-memory backend. While offline, every request really fails. */
export class FakeNetwork implements Connectivity {
  private state: NetworkState = { isConnected: true, isWifi: true };
  private readonly listeners = new Set<(state: NetworkState) => void>();

  async getState() {
    return this.state;
  }

  onChange(listener) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setState(changes: Partial<NetworkState>) {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener(this.state));
  }

  /** Returns services whose requests reject, and whose `watch…` listeners are silent, while offline. */
  connectServices<Services extends object>(services: Services): Services {
    const entries = Object.entries(services).map(([name, service]) => [
      name,
      this.connectService(service),
    ]);
    return Object.fromEntries(entries);
  }

  private connectService(service) {
    return new Proxy(service, {
      get: (_, name) =>
        typeof service[name] === 'function'
          ? (...parameters) => this.callMethod(service, String(name), parameters)
          : service[name],
    });
  }

  private callMethod(service, methodName, parameters) {
    if (methodName.startsWith('watch')) {
      const listener = parameters.at(-1);
      const onData = (data) => this.state.isConnected && listener.onData(data);
      return service[methodName](...parameters.slice(0, -1), { ...listener, onData });
    }
    return this.state.isConnected
      ? service[methodName](...parameters)
      : Promise.reject(new AppError('common.network', `${methodName} was called while offline`));
  }
}
