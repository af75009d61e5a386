import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, radius, useTheme } from "../../assets/theme";
import { Icon } from "../display/Icon";
import { Touchable } from "./Touchable";

export function IconButton({ icon, label, color, size = 24, style, children, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
      {children}
    </Touchable>
  );
}

export function AddButton({ label, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={[styles.addCircle, { backgroundColor: colors.primary }]}>
        <Icon name="add" size={20} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  addCircle: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
});
