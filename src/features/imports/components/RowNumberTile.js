import { StyleSheet } from "react-native";

import { AppText, IconTile } from "../../../components";

export function RowNumberTile({ rowNumber, tone }) {
  return (
    <IconTile tone={tone}>
      <AppText
        variant="label"
        color={tone}
        allowFontScaling={false}
        style={rowNumber > 999 && styles.longNumber}
      >
        {rowNumber}
      </AppText>
    </IconTile>
  );
}

const styles = StyleSheet.create({
  longNumber: { fontSize: 10 },
});
