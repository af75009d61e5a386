import "react-native-gesture-handler/jestSetup";

import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { Platform, ReactNativeVersion } from "react-native";

jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/mock"));
// That mock renders a sheet inside its screen, so the screen must not be hidden while it is open.
jest.mock("../../src/components/overlays/SheetProvider", () => ({
  ...jest.requireActual("../../src/components/overlays/SheetProvider"),
  useOpenSheetRegistration() {},
}));
// The real component loads its font asynchronously.
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [{ timeZone: process.env.TZ, uses24hourClock: false }]),
}));

jest.spyOn(Platform, "constants", "get").mockReturnValue({
  ...Platform.constants,
  // The preset reports version 1000.0.0, for which the drawer uses a deprecated API.
  reactNativeVersion: ReactNativeVersion,
  // Animation frames would update state outside act().
  isDisableAnimations: true,
});

// With an empty cache, the first test of a run also transforms the modules that it loads.
configure({ asyncUtilTimeout: 40_000 });

// Query updates then run inside the act() scope of the interaction that caused them.
notifyManager.setScheduler((callback) => Promise.resolve().then(callback));

// Cache eviction timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
