import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '@/domain/common/types';

// On iOS, NetInfo otherwise polls a Google server every minute for a result that is not used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export interface NetworkState {
  /** A hint only: a connected phone may have no route. A request's outcome decides. */
  isConnected: boolean;
  isWifi: boolean;
}

export interface Connectivity {
  getState(): Promise<NetworkState>;
  onChange(listener: (state: NetworkState) => void): Unsubscribe;
}

function toNetworkState(state: { isConnected: boolean | null; type: string }): NetworkState {
  // NetInfo reports null while it does not know.
  return { isConnected: state.isConnected !== false, isWifi: state.type === 'wifi' };
}

export const netInfoConnectivity: Connectivity = {
  getState: async () => toNetworkState(await NetInfo.fetch()),
  onChange(listener) {
    // NetInfo also emits on subscription and for details such as signal strength.
    let previous: NetworkState | undefined;
    return NetInfo.addEventListener((netInfoState) => {
      const state = toNetworkState(netInfoState);
      if (
        previous &&
        (previous.isConnected !== state.isConnected || previous.isWifi !== state.isWifi)
      ) {
        listener(state);
      }
      previous = state;
    });
  },
};
