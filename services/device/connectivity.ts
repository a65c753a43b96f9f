import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '@/services/types';

/** `isConnected` is undefined while the state is unknown, which must not count as offline. */
function isKnownOffline(state: NetworkState): boolean {
  return state.isConnected === false;
}

export const deviceConnectivity: Connectivity = {
  isOffline: async () => isKnownOffline(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isKnownOffline(state)));
    return () => subscription.remove();
  },
};
