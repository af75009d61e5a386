import { createContext, useContext } from "react";

import { lightTheme } from "./colors";

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Resolves a tone name ("accent") or a colour name ("muted") to a foreground colour. */
export function useForegroundColor(name) {
  const { colors, tones } = useTheme();
  return tones[name]?.text ?? colors[name];
}
