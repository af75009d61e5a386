import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { LiveUpdatesProvider } from "../features/live";
import { usePushNotifications } from "../features/push";
import { useCurrentUser, useCurrentUserRefresh } from "../features/session";
import { getRoutes } from "./routes";
import { Workspace } from "./Workspace";

const Stack = createNativeStackNavigator();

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
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Workspace" component={Workspace} />
        {getRoutes(role).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </LiveUpdatesProvider>
  );
}
