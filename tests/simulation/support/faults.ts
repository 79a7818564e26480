import { PHONE_USERS } from './fixtures';
import type { StepContext } from './StepContext';

/** What can happen to a phone between two actions of its user. */
export const FAULTS: Record<string, (context: StepContext) => unknown> = {
  failRequests: ({ phone, requestFaults }) => phone.connection.pendingFaults.push(...requestFaults),
  goOffline: ({ phone }) => phone.device.connectivity.setState({ isConnected: false }),
  goOnline: ({ phone }) => phone.device.connectivity.setState({ isConnected: true }),
  fillStorage: ({ phone }) => phone.storage.fillSpace(),
  freeStorage: ({ phone }) => phone.storage.freeSpace(),
  killApp: ({ phone }) => phone.app.kill(),
  killAppBetweenWrites({ phone, pickOption }) {
    phone.app.remainingWriteCount = pickOption([0, 1, 2, 3, 4, 5]);
  },
  switchUser: ({ phone, pickOption }) => phone.switchUser(pickOption(PHONE_USERS)),
};

export function removeFaults({ app, connection, device, storage }: StepContext['phone']) {
  app.remainingWriteCount = Infinity;
  connection.pendingFaults = [];
  storage.freeSpace();
  device.connectivity.setState({ isConnected: true });
}
