import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity, NetworkStatus } from '../types/services';

/** `isConnected` is null while unknown. `isInternetReachable` is meaningless with the reachability check off. */
function toNetworkStatus({ isConnected, type }: NetInfoState): NetworkStatus {
  return { isOnline: isConnected !== false, isCellular: type === 'cellular' };
}

/** Call once: `configure` discards existing listeners. */
export function createConnectivity(): Connectivity {
  // On iOS the reachability check would request a Google address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getStatus: async () => toNetworkStatus(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(toNetworkStatus(state))),
  };
}
