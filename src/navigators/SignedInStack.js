import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { ScreenBannerContext } from "../components";
import { BiometricOffer } from "../features/biometrics";
import { LiveUpdatesProvider } from "../features/live";
import { usePushNotifications } from "../features/push";
import { useCurrentUser, useCurrentUserRefresh } from "../features/session";
import { SyncBanner } from "../features/sync";
import { OfflinePrefetch } from "./OfflinePrefetch";
import { getRoutes } from "./routes";
import { Workspace } from "./Workspace";

const Stack = createNativeStackNavigator();

const BANNER = <SyncBanner />;

/**
 * Tab screens are in the stack too, so navigate(name) works from everywhere: it switches tabs from
 * a tab and pushes a screen otherwise.
 */
export function SignedInStack() {
  const { role } = useCurrentUser();
  useCurrentUserRefresh();
  usePushNotifications();
  return (
    <LiveUpdatesProvider>
      <ScreenBannerContext value={BANNER}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Workspace" component={Workspace} />
          {getRoutes(role).map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </ScreenBannerContext>
      <OfflinePrefetch />
      <BiometricOffer />
    </LiveUpdatesProvider>
  );
}
