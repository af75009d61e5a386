import NetInfo from "@react-native-community/netinfo";

export function createNetwork(apiUrl) {
  // The default reachabilityUrl is a third party's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    /** Calls `listener(isOnline)` now and on each change. Returns the unsubscribe function. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
