import { createContext, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing, useTheme } from "../../assets/theme";
import { ScreenHeader } from "./ScreenHeader";

/** The element that every screen shows under its header. */
export const ScreenBannerContext = createContext(null);

/** The header shows a menu button in a tab, a back button in the stack, or Close with `onClose`. */
export function Screen({ footer, children, ...headerProps }) {
  const { colors } = useTheme();
  const banner = useContext(ScreenBannerContext);
  return (
    <View style={[styles.flex, { backgroundColor: colors.background }]}>
      <ScreenHeader {...headerProps} />
      {banner}
      <View style={styles.flex}>{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

export function ScreenFooter(viewProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom + spacing.md,
  };
  return <View style={[styles.footer, surface]} {...viewProps} />;
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
