import appConfig from "../app.json";

export function createFakeSystem(controls) {
  const errorListeners = new Set();
  controls.defineAction("uncaughtError", "Report an uncaught error", () => {
    for (const listener of errorListeners) listener(new Error("Scripted error"), false);
  });
  return {
    appVersion: appConfig.expo.version,
    buildVersion: "preview",
    hideSplashScreen() {},
    setColorScheme() {},
    subscribeToUncaughtErrors(listener) {
      errorListeners.add(listener);
      return () => errorListeners.delete(listener);
    },
  };
}
