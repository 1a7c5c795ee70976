import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../Platform';
import { createUnsubscribe } from './createUnsubscribe';

// A line with no data left is connected but cannot reach the internet. An unknown state counts as
// online, so that it never disables Confirm.
function isStateOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isInternetReachable ?? isConnected ?? true;
}

export const expoNetwork: Network = {
  isOnline: async () => isStateOnline(await getNetworkStateAsync()),
  subscribe: (listener) =>
    createUnsubscribe(addNetworkStateListener((state) => listener(isStateOnline(state)))),
};
