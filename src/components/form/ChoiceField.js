import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../assets/theme";
import { Chip } from "../controls/Chip";
import { FieldFrame } from "./FieldFrame";

/** A one-tap choice among a few `options`. */
export function ChoiceField({ name, label, options, rules, ...frameProps }) {
  const { field, fieldState } = useController({ name, rules });
  const { ref, value, onChange } = field;
  return (
    <FieldFrame ref={ref} label={label} error={fieldState.error} {...frameProps}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            isSelected={option.value === value}
            label={option.label}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
