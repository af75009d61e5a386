import { DefaultTheme, NavigationContainer } from "@react-navigation/native";

import { useTheme } from "../assets/theme";
import { ConfirmationProvider, SheetProvider } from "../components";
import { useSessionState } from "../features/session";
import { navigationRef } from "../helpers/navigationRef";
import { BiometricUnlockScreen } from "../screens/unlock/BiometricUnlockScreen";
import { SignedInStack } from "./SignedInStack";
import { SignedOutStack } from "./SignedOutStack";

export function RootNavigator() {
  const { isRestored, lockedUser, user } = useSessionState();
  const { colors, isDark } = useTheme();
  if (!isRestored) return null;
  if (lockedUser) return <BiometricUnlockScreen user={lockedUser} />;

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
  return (
    // The key discards every screen and sheet when the user or their role changes.
    <NavigationContainer
      key={`${user?.id}:${user?.role}`}
      ref={navigationRef}
      theme={navigationTheme}
    >
      <SheetProvider>
        <ConfirmationProvider>{user ? <SignedInStack /> : <SignedOutStack />}</ConfirmationProvider>
      </SheetProvider>
    </NavigationContainer>
  );
}
