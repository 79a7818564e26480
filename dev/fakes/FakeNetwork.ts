import { AppError } from '@/domain/common/errors';
import type { Unsubscribe } from '@/domain/common/types';
import type { DataListener } from '@/services/database/Database';
import type { Connectivity, NetworkState } from '@/services/device/Connectivity';

type Method = (...parameters: unknown[]) => unknown;

/** Stands between the app and an in-memory backend. While offline, every request really fails. */
export class FakeNetwork implements Connectivity {
  /** A stalled server never responds; a failing one responds with a server error. */
  serverState: 'healthy' | 'stalled' | 'failing' = 'healthy';
  private state: NetworkState = { isConnected: true, isWifi: true };
  private readonly listeners = new Set<(state: NetworkState) => void>();

  async getState(): Promise<NetworkState> {
    return this.state;
  }

  onChange(listener: (state: NetworkState) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setState(changes: Partial<NetworkState>): void {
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

  private connectService(service: Record<string, unknown>): object {
    return new Proxy(service, {
      get: (_, name: string) => {
        const member = service[name];
        if (typeof member !== 'function') return member;
        const method: Method = member.bind(service);
        return name.startsWith('watch')
          ? this.connectWatch(method)
          : this.connectRequest(method, name);
      },
    });
  }

  private connectWatch(watch: Method): Method {
    return (...parameters) => {
      const listener = parameters.at(-1) as DataListener<unknown>;
      return watch(...parameters.slice(0, -1), {
        ...listener,
        onData: (data: unknown) => {
          if (this.state.isConnected && this.serverState === 'healthy') listener.onData(data);
        },
      });
    };
  }

  private connectRequest(sendRequest: Method, methodName: string): Method {
    return async (...parameters) => {
      if (!this.state.isConnected) {
        throw new AppError('common.network', `${methodName} was called while offline`);
      }
      if (this.serverState === 'failing') {
        throw new AppError(
          'common.server',
          `${methodName} was called while serverState is failing`,
        );
      }
      return this.serverState === 'stalled' ? new Promise(() => {}) : sendRequest(...parameters);
    };
  }
}
