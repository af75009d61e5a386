import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { spacing, typography, useTheme } from "../../assets/theme";
import { InputBox } from "./InputBox";

export function TextInputBox({ leading, trailing, isInvalid, onFocus, onBlur, style, ...props }) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox isInvalid={isInvalid} isFocused={isFocused}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={2}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
        {...props}
      />
      {trailing}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 45,
    paddingVertical: spacing.sm,
    paddingLeft: 0,
    paddingRight: spacing.md,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: "top" },
});
