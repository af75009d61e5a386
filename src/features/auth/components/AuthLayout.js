import { useNavigation } from "@react-navigation/native";
import { FormProvider } from "react-hook-form";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { MIN_TOUCH_SIZE, spacing, useTheme } from "../../../assets/theme";
import {
  AppText,
  BrandMark,
  Column,
  FormScrollView,
  IconButton,
  IconTile,
  Row,
  TextButton,
} from "../../../components";

// Keeps the submit button, which follows the last field, above the keyboard.
const KEYBOARD_OFFSET = 120;

/** With `icon`, the screen is a step after Sign In, and has a back button and a smaller title. */
export function AuthLayout({ form, icon, title, subtitle, children }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.surface }]}>
      <FormScrollView bottomOffset={KEYBOARD_OFFSET} style={styles.content}>
        <Row style={styles.toolbar}>
          {icon && <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />}
        </Row>
        <Column gap="lg" style={styles.form}>
          <Column gap="sm" style={styles.heading}>
            {icon ? <IconTile icon={icon} size={72} /> : <BrandMark />}
            <AppText
              role="heading"
              variant={icon ? "title" : "display"}
              align="center"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
            <AppText color="muted" align="center">
              {subtitle}
            </AppText>
          </Column>
          <FormProvider {...form}>{children}</FormProvider>
        </Column>
        <Row gap="xs" justify="center" canWrap style={styles.footer}>
          <AppText variant="secondary">No ads. No trackers.</AppText>
          <TextButton label="Privacy" isInline onPress={() => navigation.navigate("Privacy")} />
        </Row>
      </FormScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  toolbar: { minHeight: MIN_TOUCH_SIZE, marginLeft: -spacing.lg },
  form: { flexGrow: 1 },
  heading: { alignItems: "center", paddingBottom: spacing.lg },
  footer: { paddingVertical: spacing.lg },
});
