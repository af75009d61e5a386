import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useSessionState } from "../features/session";
import { signedOutRoutes } from "../screens/auth/routes";

const Stack = createNativeStackNavigator();

export function SignedOutStack() {
  const { company } = useSessionState();
  return (
    <Stack.Navigator
      initialRouteName={company ? "SignIn" : "CompanyCode"}
      screenOptions={{ headerShown: false }}
    >
      {signedOutRoutes.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
