import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../assets/theme";
import { useRefreshControl } from "./useRefreshControl";

const CENTER_BUTTON_CLEARANCE = 32;

/** Returns the gutter of scrolling content, clear of the home bar and the raised tab button. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: insets.bottom + CENTER_BUTTON_CLEARANCE,
  };
}

export function ScrollContent({ ref, onRefresh, children }) {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
