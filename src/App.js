import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { connectQueryManagers } from "./api/queryClient";
import { ToastHost } from "./components";
import { AppearanceProvider } from "./features/appearance";
import { ErrorBoundary } from "./features/diagnostics";
import { restoreSession } from "./features/session";
import { RootNavigator } from "./navigators/RootNavigator";
import { createRuntime } from "./runtime";
import { ServicesContext } from "./services";

export function App({ services }) {
  const [{ queryClient, store, offlineData }] = useState(() => createRuntime(services));
  useEffect(() => connectQueryManagers(services.network), [services]);
  useEffect(() => {
    store.dispatch(restoreSession()).finally(services.system.hideSplashScreen);
    return offlineData.closeData;
  }, [offlineData, services, store]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <AppearanceProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </AppearanceProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </QueryClientProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
