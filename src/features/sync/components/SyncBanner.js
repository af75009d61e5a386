import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, spacing, useTheme } from "../../../assets/theme";
import { AppText, Icon, Touchable } from "../../../components";
import { formatCount } from "../../../helpers/format";
import { useSyncStatus } from "../hooks/useSyncStatus";

function describeStatus({ isOnline, retryReason, refusedWrites, waitingWrites }) {
  const waitingChanges = formatCount(waitingWrites.length, "change");
  if (!isOnline) {
    const detail =
      waitingWrites.length > 0
        ? `${waitingChanges} will sync when you're back`
        : "Showing what's saved";
    return { icon: "cloud-offline-outline", text: `Offline · ${detail}` };
  }
  if (refusedWrites.length > 0) {
    const text = `${formatCount(refusedWrites.length, "change")} didn't sync`;
    return { icon: "alert-circle", text, isRefusal: true };
  }
  if (retryReason && waitingWrites.length > 0) {
    return { icon: "sync", text: `Reconnecting · ${waitingChanges} waiting to sync` };
  }
  return null;
}

export function SyncBanner() {
  const navigation = useNavigation();
  const { colors, tones } = useTheme();
  const status = useSyncStatus();
  const banner = describeStatus(status);
  if (!banner) return null;

  const color = banner.isRefusal ? "danger" : "onBanner";
  const backgroundColor = banner.isRefusal ? tones.danger.tint : colors.banner;
  const hasWrites = status.writes.length > 0;
  return (
    <Touchable
      aria-live="polite"
      onPress={hasWrites ? () => navigation.navigate("Sync") : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={banner.icon} size={18} color={color} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.4} style={styles.text}>
        {banner.text}
      </AppText>
      {hasWrites && <Icon name="chevron-forward" size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
