import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { useTheme } from "../assets/theme";
import { Button, Sheet } from "../components";
import { getDateString, getWallTime, isClock24Hour } from "../helpers/time";

// Noon and January 15 exist in every time zone, so no clock change can shift the value.
const MODES = {
  date: { parseValue: (date) => new Date(`${date}T12:00`), formatValue: getDateString },
  time: { parseValue: (wallTime) => new Date(`2020-01-15T${wallTime}`), formatValue: getWallTime },
};

/** Open while mounted. `value` is YYYY-MM-DD for mode "date" and HH:mm for mode "time". */
export function DateTimePicker({ mode, title, value, onSelect, onClose }) {
  const { colors, isDark } = useTheme();
  const { parseValue, formatValue } = MODES[mode];
  const [selection, setSelection] = useState(() => parseValue(value));

  function confirmSelection(selectedDate) {
    onClose();
    onSelect(formatValue(selectedDate));
  }

  if (Platform.OS === "android") {
    return (
      <NativeDateTimePicker
        mode={mode}
        value={selection}
        is24Hour={isClock24Hour()}
        onValueChange={(event, selectedDate) => confirmSelection(selectedDate)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={selection}
        accentColor={colors.primary}
        themeVariant={isDark ? "dark" : "light"}
        onValueChange={(event, selectedDate) => setSelection(selectedDate)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => confirmSelection(selection)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
