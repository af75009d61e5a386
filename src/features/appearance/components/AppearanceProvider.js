import { StatusBar } from "expo-status-bar";
import { createContext } from "react";
import { useColorScheme } from "react-native";

import { darkTheme, lightTheme, ThemeContext } from "../../../assets/theme";
import { useStoredAppearance } from "../hooks/useStoredAppearance";

export const AppearanceContext = createContext(null);

export function AppearanceProvider({ children }) {
  const setting = useStoredAppearance();
  const systemColorScheme = useColorScheme();
  // Rendering before the choice is known would flash the other theme.
  if (setting.appearance === null) return null;

  const colorScheme = setting.appearance === "system" ? systemColorScheme : setting.appearance;
  const theme = colorScheme === "dark" ? darkTheme : lightTheme;
  return (
    <AppearanceContext value={setting}>
      <ThemeContext value={theme}>
        <StatusBar style={theme.isDark ? "light" : "dark"} />
        {children}
      </ThemeContext>
    </AppearanceContext>
  );
}
