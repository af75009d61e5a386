import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// Only isConnected is used, and the reachability check would poll a third party's address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` now and on each change. Returns the unsubscribe function. */
  subscribe(listener) {
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS reports no change to an app in the background, which would then resume as offline.
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
