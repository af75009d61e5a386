import { onlineManager } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl } from "react-native";

import { useTheme } from "../../assets/theme";

/** Returns a RefreshControl that spins only for a pull, not for background refetches. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    // Offline, a refetch stays paused until the connection returns.
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.muted}
      colors={[colors.primary]}
    />
  );
}
