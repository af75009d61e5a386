import { Pressable, StyleSheet, View } from "react-native";

/** A button with press feedback, or a plain view when there is no `onPress`. */
export function Touchable({ onPress, style, ...props }) {
  if (!onPress) return <View style={style} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
