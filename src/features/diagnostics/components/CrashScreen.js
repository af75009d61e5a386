import { useQueryClient } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useTheme } from "../../../assets/theme";
import { AppText, Button, Column, EmptyState, ScrollContent } from "../../../components";

export function CrashScreen({ onRetry }) {
  const { colors } = useTheme();
  const queryClient = useQueryClient();

  function retryWithEmptyCache() {
    queryClient.clear();
    onRetry();
  }

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollContent>
        <EmptyState
          icon="construct"
          title="Something went wrong"
          message="Everything you saved is safe, including work that hasn't synced yet."
          action={{ label: "Try again", icon: "refresh", onPress: onRetry }}
        />
        <Column gap="sm" style={styles.footer}>
          <AppText variant="secondary" align="center">
            If this keeps happening, load your lists again. You need a connection for that.
          </AppText>
          <Button label="Reload data" variant="tonal" onPress={retryWithEmptyCache} />
        </Column>
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { marginTop: "auto" },
});
