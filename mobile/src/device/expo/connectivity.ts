import * as Network from 'expo-network';

import type { Connectivity, NetworkState } from '../network';

function convertNetworkState(state: Network.NetworkState): NetworkState {
  return {
    // An unknown state counts as connected: a request's own timeout then decides.
    isConnected: state.isConnected !== false,
    isCellular: state.type === Network.NetworkStateType.CELLULAR,
  };
}

export const connectivity: Connectivity = {
  getState: async () => convertNetworkState(await Network.getNetworkStateAsync()),
  addListener(onChange) {
    const subscription = Network.addNetworkStateListener((state) =>
      onChange(convertNetworkState(state)),
    );
    return () => subscription.remove();
  },
};
