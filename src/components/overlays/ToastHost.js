import { useMemo } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { darkTheme, radius, spacing, ThemeContext } from "../../assets/theme";
import { useServices } from "../../services";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";

const FOOTER_CLEARANCE = 96;

function ToastMessage({ icon, tone, message }) {
  return (
    <ThemeContext value={darkTheme}>
      <View role="status" style={styles.toast}>
        <Icon name={icon} color={tone} />
        <AppText variant="strong" style={styles.message}>
          {message}
        </AppText>
      </View>
    </ThemeContext>
  );
}

const TOAST_CONFIG = {
  success: ({ text1 }) => <ToastMessage icon="checkmark-circle" tone="success" message={text1} />,
  error: ({ text1 }) => <ToastMessage icon="alert-circle" tone="danger" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + FOOTER_CLEARANCE}
      />
    </View>
  );
}

/** Returns { showSuccess(message), showError(message) }: a toast with its haptic. */
export function useToast() {
  const { haptics } = useServices();
  return useMemo(() => {
    function showToast(type, message) {
      Toast.show({ type, text1: message, visibilityTime: type === "error" ? 5000 : 2500 });
      AccessibilityInfo.announceForAccessibility(message);
      haptics.playFeedback(type === "error" ? "error" : "light");
    }
    return {
      showSuccess: (message) => showToast("success", message),
      showError: (message) => showToast("error", message),
    };
  }, [haptics]);
}

const styles = StyleSheet.create({
  host: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "92%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: darkTheme.colors.border,
    pointerEvents: "none",
  },
  message: { flexShrink: 1 },
});
