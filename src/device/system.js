import { nativeApplicationVersion, nativeBuildVersion } from "expo-application";
import * as SplashScreen from "expo-splash-screen";
import { Appearance } from "react-native";

const REPORT_TIMEOUT_MS = 1500;

// The splash screen stays until the stored session is restored.
SplashScreen.preventAutoHideAsync();

export const system = {
  appVersion: nativeApplicationVersion,
  buildVersion: nativeBuildVersion,
  hideSplashScreen: () => SplashScreen.hide(),

  /** Sets the scheme of native views, such as pickers. `colorScheme` null follows the phone. */
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? "unspecified"),

  /**
   * Calls `listener(error, isFatal)` for each uncaught error. The default handler ends the process
   * after a fatal error, so it waits up to REPORT_TIMEOUT_MS for the listener's promise.
   */
  subscribeToUncaughtErrors(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      const timeout = new Promise((resolve) => setTimeout(resolve, REPORT_TIMEOUT_MS));
      const runDefaultHandler = () => defaultHandler(error, isFatal);
      Promise.race([listener(error, Boolean(isFatal)), timeout]).then(
        runDefaultHandler,
        runDefaultHandler,
      );
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};
