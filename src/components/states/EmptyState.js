import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../assets/theme";
import { Button } from "../controls/Button";
import { AppText } from "../display/AppText";
import { IconTile } from "../display/IconTile";

const SHORT_WINDOW_HEIGHT = 700;

/** `action` holds the props of a Button. */
export function EmptyState({ icon, tone = "primary", title, message, action, isCompact = false }) {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, (isCompact || isShortWindow) && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 84} />
      <View style={styles.text}>
        <AppText variant={isCompact ? "strong" : "title"} align="center">
          {title}
        </AppText>
        {message && (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button isCompact={isCompact} {...action} />}
    </View>
  );
}

export function NoMatchState({ onClear }) {
  return (
    <EmptyState
      icon="search"
      tone="accent"
      title="No matches"
      message="Try another search or fewer filters."
      action={onClear && { label: "Clear filters", variant: "tonal", onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: 88,
  },
  text: { alignSelf: "stretch", gap: spacing.sm },
  compact: { paddingVertical: spacing.xl },
});
