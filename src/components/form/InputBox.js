import { StyleSheet } from "react-native";

import { radius, spacing, useTheme } from "../../assets/theme";
import { Touchable } from "../controls/Touchable";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";

/** The bordered surface of every input. */
export function InputBox({ isInvalid, isFocused, ...touchableProps }) {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFocused && { borderColor: tones.accent.text },
        isInvalid && { borderColor: tones.danger.text },
      ]}
      {...touchableProps}
    />
  );
}

/** An input that shows `text` and opens a picker. */
export function PickerBox({ label, text, placeholder = "Choose", icon, ...boxProps }) {
  return (
    <InputBox aria-label={`${label}: ${text || placeholder}`} {...boxProps}>
      {icon && <Icon name={icon} color="muted" />}
      <AppText variant="input" color={text ? "text" : "muted"} style={styles.text}>
        {text || placeholder}
      </AppText>
      {!icon && <Icon name="chevron-down" size={16} color="muted" style={styles.chevron} />}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
    borderWidth: 1.5,
    borderRadius: radius.input,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  chevron: { marginRight: spacing.md },
});
