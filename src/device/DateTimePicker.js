import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { useTheme } from "../assets/theme";
import { Button, Sheet } from "../components";
import { getDateString, getWallTime, isClock24Hour } from "../helpers/time";

// Noon and January 15 exist in every time zone, so no clock change can shift the value.
const MODES = {
  date: { parseValue: (date) => new Date(`${date}T12:00`), formatValue: getDateString },
  time: { parseValue: (wallTime) => new Date(`2020-01-15T${wallTime}`), formatValue: getWallTime },
};

// The library's component resets the open dialog to `value` whenever a callback prop changes.
function AndroidDialog({ mode, initialDate, onConfirm, onClose }) {
  const getInitialDate = useEffectEvent(() => initialDate);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      is24Hour: isClock24Hour(),
      onValueChange: (event, selectedDate) => handleConfirm(selectedDate),
      onDismiss: () => handleClose(),
    });
    return () => DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosSheet({ mode, title, initialDate, onConfirm, onClose }) {
  const { colors, isDark } = useTheme();
  const [selection, setSelection] = useState(initialDate);
  return (
    // The sheet's pan gesture would compete with the time picker's wheels.
    <Sheet title={title} canDragContent={false} onClose={onClose}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={selection}
        accentColor={colors.primary}
        themeVariant={isDark ? "dark" : "light"}
        onValueChange={(event, selectedDate) => setSelection(selectedDate)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(selection)} />
    </Sheet>
  );
}

const PlatformPicker = Platform.OS === "android" ? AndroidDialog : IosSheet;

/** Open while mounted. `value` is YYYY-MM-DD for mode "date" and HH:mm for mode "time". */
export function DateTimePicker({ mode, title, value, onSelect, onClose }) {
  const { parseValue, formatValue } = MODES[mode];

  function confirmSelection(selectedDate) {
    onClose();
    onSelect(formatValue(selectedDate));
  }

  return (
    <PlatformPicker
      mode={mode}
      title={title}
      initialDate={parseValue(value)}
      onConfirm={confirmSelection}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
