import Ionicons from "@expo/vector-icons/Ionicons";

import { useForegroundColor } from "../../assets/theme";

export function Icon({ name, size = 20, color = "text", style }) {
  const iconColor = useForegroundColor(color);
  return <Ionicons aria-hidden name={name} size={size} color={iconColor} style={style} />;
}
