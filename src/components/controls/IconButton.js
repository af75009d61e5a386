import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "../../assets/theme";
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
  return <IconButton icon="add-circle" size={30} color="primary" label={label} onPress={onPress} />;
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
