import NetInfo from "@react-native-community/netinfo";

import type { NetworkAdapter } from "@/adapters/types";

export function createNetworkAdapter(apiUrl: string): NetworkAdapter {
  NetInfo.configure({
    // For iOS, where the default is a Google host. A captive portal answers 200, so only 204 counts.
    reachabilityUrl: `${apiUrl}/health/ping`,
    reachabilityTest: async (response) => response.status === 204,
  });
  return {
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    subscribeToConnectivity: (listener) =>
      // Both values are null until they are known, and an unknown state must not hold back a sync.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
