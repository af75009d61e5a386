import { ActivityIndicator, StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, useTheme } from "../../../assets/theme";
import { IconButton } from "../../../components";
import { useCurrentUser } from "../../session";
import { useExport } from "../hooks/useExport";

/** A header action that only admins see. `filters` are the query parameters of the list. */
export function ExportButton({ kind, filters }) {
  const { colors } = useTheme();
  const { role } = useCurrentUser();
  const { isDownloading, exportRows } = useExport(kind);
  if (role !== "admin") return null;
  if (isDownloading) {
    return <ActivityIndicator aria-label="Exporting" color={colors.muted} style={styles.spinner} />;
  }
  return (
    <IconButton
      icon="download-outline"
      label={`Export ${kind}`}
      onPress={() => exportRows(filters)}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
