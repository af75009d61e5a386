import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { spacing, useTheme } from "../../assets/theme";
import { AppText, BrandMark, Button, Column, Notice, TextButton } from "../../components";
import { useBiometricSupport, useBiometricUnlock } from "../../features/biometrics";
import { formatCount, joinParts } from "../../helpers/format";

function UnlockControls({ support }) {
  const unlock = useBiometricUnlock(support.title);
  const remainingTries = formatCount(unlock.remainingAttemptCount, "try", "tries");
  return (
    <Column>
      {unlock.hasFailed && (
        <Notice
          tone="danger"
          title="Benchline is still locked"
          message={`${remainingTries} left before you need your password.`}
        />
      )}
      <Button
        label={`Unlock with ${support.label}`}
        icon={support.icon}
        isBusy={unlock.isPrompting}
        onPress={unlock.retryUnlock}
      />
      <TextButton label="Use password instead" onPress={unlock.skipUnlock} />
    </Column>
  );
}

export function BiometricUnlockScreen({ user }) {
  const { colors } = useTheme();
  const support = useBiometricSupport();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.surface }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="sm" style={styles.heading}>
          <BrandMark />
          <AppText role="heading" variant="display" align="center" maxFontSizeMultiplier={1.3}>
            Welcome back
          </AppText>
          <AppText color="muted" align="center">
            {joinParts(user.fullName, user.company.name)}
          </AppText>
        </Column>
        {support && <UnlockControls support={support} />}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.xl },
  heading: { flexGrow: 1, alignItems: "center", paddingTop: 96 },
});
