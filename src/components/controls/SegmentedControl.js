import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from "../../assets/theme";
import { AppText } from "../display/AppText";
import { Touchable } from "./Touchable";

export function SegmentedControl({ options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.border }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.surface }]}>
              <AppText
                variant="label"
                align="center"
                color={isSelected ? "text" : "muted"}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.input },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flex: 1, justifyContent: "center", paddingHorizontal: spacing.xs, borderRadius: 10 },
  label: { fontSize: 14 },
});
