import { useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import { Row } from "../layout/Stack";
import { useFormLayout } from "./FormScrollView";

/**
 * The label, hint and error around an input. `ref` takes react-hook-form's `field.ref`: the
 * library calls focus() on the first invalid field, which scrolls it into view.
 * `isFlexible` shares the width of a Row.
 */
export function FieldFrame({ ref, label, hint, error, isFlexible = false, children }) {
  const viewRef = useRef(null);
  const formLayout = useFormLayout();
  useImperativeHandle(ref, () => ({ focus: () => formLayout?.scrollToView(viewRef.current) }));
  return (
    <View ref={viewRef} collapsable={false} style={[styles.frame, isFlexible && styles.flex]}>
      {label && <AppText variant="label">{label}</AppText>}
      {children}
      {error && (
        <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={17} color="danger" />
          <AppText variant="label" color="danger" style={styles.flex}>
            {error.message}
          </AppText>
        </Row>
      )}
      {Boolean(hint) && !error && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  flex: { flex: 1 },
});
