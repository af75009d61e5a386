import { StyleSheet, View } from "react-native";

import { useTheme } from "../../../assets/theme";
import { CheckboxIcon, ListRow } from "../../../components";
import { formatCandidateSummary } from "../../candidates";

/** `children` are the controls at the end of the row. */
export function HotlistRow({ candidate, isSelected, onToggle, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        aria-label={candidate.fullName}
        leading={<CheckboxIcon isChecked={isSelected} />}
        title={candidate.fullName}
        subtitle={formatCandidateSummary(candidate)}
        trailing={false}
        onPress={onToggle}
        style={styles.checkbox}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  checkbox: { flex: 1, paddingRight: 0 },
});
