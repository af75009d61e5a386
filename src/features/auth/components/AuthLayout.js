import { FormProvider } from "react-hook-form";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { spacing, useTheme } from "../../../assets/theme";
import { AppText, BrandMark, Column, FormScrollView } from "../../../components";

// Keeps the submit button, which follows the last field, above the keyboard.
const KEYBOARD_OFFSET = 120;

export function AuthLayout({ form, title, subtitle, children }) {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.surface }]}>
      <FormScrollView bottomOffset={KEYBOARD_OFFSET} style={styles.content}>
        <Column gap="lg" style={styles.form}>
          <Column gap="sm" style={styles.heading}>
            <BrandMark />
            <AppText role="heading" variant="display" align="center" maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
            <AppText color="muted" align="center">
              {subtitle}
            </AppText>
          </Column>
          <FormProvider {...form}>{children}</FormProvider>
        </Column>
        <AppText variant="secondary" align="center">
          No ads. No trackers.
        </AppText>
      </FormScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { padding: spacing.xl },
  form: { flexGrow: 1, paddingTop: 56 },
  heading: { alignItems: "center", paddingBottom: spacing.xl },
});
