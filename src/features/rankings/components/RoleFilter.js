import { StyleSheet, View } from "react-native";

import { spacing } from "../../../assets/theme";
import { CheckableChip, ChipRow } from "../../../components";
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
          <CheckableChip
            key={label}
            role="radio"
            label={label}
            isChecked={value === role}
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
