import { StyleSheet, View } from "react-native";

import { useTheme } from "../../assets/theme";
import { Icon } from "./Icon";

/** A tinted rounded square around `icon`, or around `children` when there is no icon. */
export function IconTile({ icon, tone = "primary", size = 42, children }) {
  const { tones } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}>
      {icon ? <Icon name={icon} color={tone} size={size * 0.48} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
