import { act, cleanup } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';

import { MemoryStorage } from '@/demo/MemoryStorage';
import { connectEmulators } from '@/dev/emulators/connectEmulators';
import { getPort, LOOPBACK_HOST } from '@/dev/ports';
import { connectFirebase, type FirebaseConnection } from '@/services/firebase/connectFirebase';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';

import { createTestDevice } from '../createTestDevice';
import { renderAppRoot } from '../renderApp';
import { TcpProxy, type ProxyMode } from './TcpProxy';

// The SDK logs every connection that a test breaks on purpose.
setLogLevel('silent');

/** Runs the whole app on the real Firebase SDK, connected to the emulators through TCP proxies. */
export class TestPhone {
  readonly device = createTestDevice();
  readonly proxies = {
    auth: new TcpProxy(getPort('auth')),
    firestore: new TcpProxy(getPort('firestore')),
    functions: new TcpProxy(getPort('functions')),
  };
  readonly keychain = new MemoryStorage();
  private connection: FirebaseConnection | null = null;

  async start() {
    await Promise.all(Object.values(this.proxies).map((proxy) => proxy.start()));
    await this.openApp();
  }

  async stop() {
    await this.closeApp();
    Object.values(this.proxies).forEach((proxy) => proxy.stop());
  }

  /** Only what the app wrote to storage and the keychain survives. */
  async restartApp() {
    await this.closeApp();
    await this.openApp();
  }

  /** Breaks or restores the connections while the phone still reports that it is online. */
  setConnection(mode: ProxyMode) {
    Object.values(this.proxies).forEach((proxy) => proxy.setMode(mode));
  }

  async goOffline() {
    this.setConnection('unreachable');
    await act(async () => this.device.connectivity.setState({ isConnected: false }));
  }

  async goOnline() {
    this.setConnection('open');
    await act(async () => this.device.connectivity.setState({ isConnected: true }));
  }

  private async openApp() {
    this.connection = connectEmulators(
      LOOPBACK_HOST,
      (name) => this.proxies[name].port,
      (settings) => connectFirebase(settings, this.keychain),
    );
    await renderAppRoot({ ...this.device, ...createFirebaseServices(this.connection) });
  }

  private async closeApp() {
    await cleanup();
    if (this.connection) await deleteApp(this.connection.app);
    this.connection = null;
  }
}
