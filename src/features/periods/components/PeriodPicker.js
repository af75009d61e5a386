import { StyleSheet, useWindowDimensions } from "react-native";

import { radius, spacing, useTheme } from "../../../assets/theme";
import { AppText, Column, IconButton, Row, SegmentedControl } from "../../../components";
import { formatRelativePeriod } from "../lib/periods";

const MIN_UNITS_WIDTH = 186;

/** `selection` comes from usePeriodSelection. The two controls wrap on a narrow screen. */
export function PeriodPicker({ unitOptions, selection }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { period, startDate, isCurrent, setPeriod } = selection;
  const { unit, offset } = period;
  const surface = {
    backgroundColor: colors.surface,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  };
  return (
    <Row gap="sm" canWrap style={styles.picker}>
      <Column style={[styles.units, { flexBasis: MIN_UNITS_WIDTH * fontScale }]}>
        <SegmentedControl
          options={unitOptions}
          value={unit}
          onChange={(newUnit) => setPeriod({ unit: newUnit, offset: 0 })}
        />
      </Column>
      <Row gap="none" style={[styles.stepper, surface]}>
        <IconButton
          icon="chevron-back"
          size={18}
          label={`Previous ${unit}`}
          onPress={() => setPeriod({ unit, offset: offset - 1 })}
        />
        <AppText
          variant="label"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {formatRelativePeriod(period, startDate)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          size={18}
          label={`Next ${unit}`}
          disabled={isCurrent}
          style={isCurrent && styles.disabled}
          onPress={() => setPeriod({ unit, offset: offset + 1 })}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { rowGap: spacing.sm },
  units: { flexGrow: 1, flexShrink: 1 },
  stepper: { flexGrow: 1, flexBasis: 156, borderRadius: radius.input },
  label: { flex: 1, marginHorizontal: -spacing.md, pointerEvents: "none" },
  disabled: { opacity: 0.25 },
});
