import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "../../assets/theme";
import { AppText } from "../display/AppText";
import { Touchable } from "./Touchable";

/** With `isInline`, the touch target overlaps its neighbours and takes only the text's space. */
export function TextButton({ label, color = "accent", isInline = false, ...touchableProps }) {
  return (
    <Touchable style={[styles.button, isInline && styles.inline]} {...touchableProps}>
      <AppText variant={isInline ? "label" : "strong"} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
  inline: { marginVertical: -13, marginHorizontal: -spacing.sm },
});
