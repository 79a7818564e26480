import NetInfo from '@react-native-community/netinfo';
import { netInfoConnectivity } from './Connectivity';

function collectChanges(netInfoStates) {
  const listener = jest.fn();
  netInfoConnectivity.onChange(listener);
  netInfoStates.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return listener.mock.calls.flat();
}

describe('netInfoConnectivity', () => {
  it('sends no reachability request', () => {
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  it('treats an unknown connection as connected', async () => {
    NetInfo.fetch.mockResolvedValueOnce({ type: 'unknown', isConnected: null });
    expect(await netInfoConnectivity.getState()).toEqual({ isConnected: true, isWifi: false });
  });

  it('reports a change from mobile data to Wi-Fi', () => {
    const changes = collectChanges([
      { type: 'cellular', isConnected: true },
      { type: 'wifi', isConnected: true },
    ]);
    expect(changes).toEqual([{ isConnected: true, isWifi: true }]);
  });

  it('ignores the initial state and its repeats', () => {
    expect(
      collectChanges([
        { type: 'wifi', isConnected: true },
        { type: 'wifi', isConnected: true },
      ]),
    ).toEqual([]);
  });
});
