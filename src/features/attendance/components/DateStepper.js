import { StyleSheet } from "react-native";

import { AppText, IconButton, Row } from "../../../components";
import {
  addDays,
  addMonths,
  formatDateAs,
  formatDayHeading,
  getMonthStart,
} from "../../../helpers/time";

const UNITS = {
  day: { addUnits: addDays, formatLabel: formatDayHeading },
  month: {
    addUnits: (date, count) => addMonths(getMonthStart(date), count),
    formatLabel: (date) => formatDateAs(date, "MMMM YYYY"),
  },
};

/** Steps `date` by one `unit`, "day" or "month". With `today`, it does not step into the future. */
export function DateStepper({ unit, date, today, onChange }) {
  const { addUnits, formatLabel } = UNITS[unit];
  const nextDate = addUnits(date, 1);
  const isLast = today !== undefined && nextDate > today;
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-back"
        size={20}
        label={`Previous ${unit}`}
        onPress={() => onChange(addUnits(date, -1))}
      />
      <AppText variant="strong" align="center" aria-live="polite" style={styles.label}>
        {formatLabel(date, today)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        size={20}
        label={`Next ${unit}`}
        disabled={isLast}
        style={isLast && styles.disabled}
        onPress={() => onChange(nextDate)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  disabled: { opacity: 0.25 },
});
