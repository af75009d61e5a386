import { StyleSheet, View } from "react-native";

import { spacing } from "../../assets/theme";
import { Touchable } from "../controls/Touchable";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import { IconTile } from "../display/IconTile";

/** A row of a RowGroup. A pressable row shows a chevron unless it has `trailing`. */
export function ListRow({ title, subtitle, icon, tone, leading, trailing, style, ...props }) {
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="muted" />;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? chevron}
    </Touchable>
  );
}

/** A label and its value, as a row of a RowGroup. */
export function DetailRow({ label, value }) {
  return (
    <View style={[styles.row, styles.detailRow]}>
      <AppText color="muted" style={styles.label}>
        {label}
      </AppText>
      <AppText selectable variant="strong" align="right" style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

/** Returns a DetailRow for each truthy value, as an array so that a RowGroup divides them. */
export function renderDetailRows(valuesByLabel) {
  return Object.entries(valuesByLabel)
    .filter(([, value]) => value)
    .map(([label, value]) => <DetailRow key={label} label={label} value={value} />);
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  detailRow: { minHeight: 46 },
  label: { maxWidth: "55%" },
  text: { flex: 1 },
});
