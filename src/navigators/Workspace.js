import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createDrawerNavigator } from "@react-navigation/drawer";

import { useCurrentUser } from "../features/session";
import { DrawerMenu } from "./DrawerMenu";
import { findRoute } from "./routes";
import { TabBar } from "./TabBar";
import { WORKSPACES } from "./workspaces";

const Drawer = createDrawerNavigator();
const Tabs = createBottomTabNavigator();

const DRAWER_OPTIONS = { headerShown: false, drawerType: "front", drawerStyle: { width: 288 } };

function RoleTabs() {
  const { role } = useCurrentUser();
  const tabRoutes = WORKSPACES[role].tabs.flatMap((name) => findRoute(role, name) ?? []);
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabRoutes.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

export function Workspace() {
  return (
    <Drawer.Navigator
      screenOptions={DRAWER_OPTIONS}
      drawerContent={(props) => <DrawerMenu {...props} />}
    >
      <Drawer.Screen name="Tabs" component={RoleTabs} />
    </Drawer.Navigator>
  );
}
