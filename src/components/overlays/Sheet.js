import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, spacing, useTheme } from "../../assets/theme";
import { AppText } from "../display/AppText";
import { useOpenSheetRegistration } from "./SheetProvider";

/** A sibling of the navigator, which it hides from VoiceOver. A native View ignores aria-modal. */
function Container({ children }) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function Background({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

/** A bottom sheet that is open while it is mounted. Sheets hold choices; forms are screens. */
export function Sheet({ title, label = title, canDragContent = true, onClose, children }) {
  const modalRef = useRef(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useOpenSheetRegistration();

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      modalRef.current.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  function handleDismiss() {
    // The library also reports a dismissal after unmount, when another sheet may be open.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onDismiss={handleDismiss}
      enableContentPanningGesture={canDragContent}
      maxDynamicContentSize={height * 0.85}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {title && (
            <AppText role="heading" aria-level={2} variant="title">
              {title}
            </AppText>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: { alignSelf: "center", width: 40, height: 5, margin: 10, borderRadius: radius.full },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
