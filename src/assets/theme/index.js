export { darkTheme, lightTheme } from "./colors";
export { MIN_TOUCH_SIZE, radius, spacing, typography } from "./metrics";
export { ThemeContext, useForegroundColor, useTheme } from "./useTheme";
