import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";

import { darkTheme, lightTheme, ThemeContext } from "../../../assets/theme";

export function AppearanceProvider({ children }) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
