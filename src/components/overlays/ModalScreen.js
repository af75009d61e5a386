import { Modal, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import { useTheme } from "../../assets/theme";
import { Screen, ScreenBannerContext } from "../layout/Screen";

/** A full-screen picker that is open while it is mounted. It covers sheets and toasts. */
export function ModalScreen({ title, onClose, children, ...screenProps }) {
  const { colors } = useTheme();
  return (
    <Modal
      aria-label={title}
      animationType={useReducedMotion() ? "none" : "slide"}
      backdropColor={colors.background}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {/* The banner opens a screen, which would appear underneath the modal. */}
        <ScreenBannerContext value={null}>
          <Screen title={title} onClose={onClose} {...screenProps}>
            {children}
          </Screen>
        </ScreenBannerContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
