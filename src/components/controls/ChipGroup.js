import { StyleSheet, View } from "react-native";

import { CheckableChip } from "./CheckableChip";

/** A one-tap choice among a few `options`. `label` is its accessible name. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {options.map((option) => (
        <CheckableChip
          key={String(option.value)}
          role="radio"
          isChecked={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
