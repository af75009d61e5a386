import { StyleSheet, View } from "react-native";

import { spacing } from "../../../assets/theme";
import { Chip, ChipRow } from "../../../components";
import { RECRUITER_ROLES, ROLES } from "../../../helpers/roles";

const OPTIONS = [
  { value: undefined, label: "All roles" },
  ...[...RECRUITER_ROLES, "support"].map((value) => ({ value, label: ROLES[value].shortLabel })),
];

export function RoleFilter({ role, onChange }) {
  return (
    <View role="radiogroup" aria-label="Role" style={styles.group}>
      <ChipRow>
        {OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            role="radio"
            aria-checked={value === role}
            label={label}
            isSelected={value === role}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its outline.
  group: { marginVertical: -spacing.xs },
});
