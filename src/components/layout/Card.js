import { StyleSheet } from "react-native";

import { radius, useTheme } from "../../assets/theme";
import { Touchable } from "../controls/Touchable";

export function Card({ style, ...touchableProps }) {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `0 1px 4px ${colors.cardShadow}`,
  };
  return <Touchable style={[styles.card, surface, style]} {...touchableProps} />;
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14, borderWidth: 1, borderRadius: radius.card },
});
