import { Text } from "react-native";

import { typography, useForegroundColor } from "../../assets/theme";

const MUTED_VARIANTS = ["secondary", "section"];

/** `variant` is a key of `typography`; `color` is a tone or colour name of the theme. */
export function AppText({ variant = "body", color, align, style, ...textProps }) {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? "muted" : "text";
  const textColor = useForegroundColor(color ?? defaultColor);
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}
