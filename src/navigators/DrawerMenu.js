import { useDrawerStatus } from "@react-navigation/drawer";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from "../assets/theme";
import { AppText, Avatar, Divider, Icon, ListRow, Touchable } from "../components";
import { useCurrentUser } from "../features/session";
import { joinParts } from "../helpers/format";
import { ROLES } from "../helpers/roles";
import { findRoute } from "./routes";
import { getDestination, WORKSPACES } from "./workspaces";

function MenuItem({ route, isSelected, onPress }) {
  const { tones } = useTheme();
  const { role } = useCurrentUser();
  const { label, adminLabel = label, icon } = getDestination(route.name);
  const color = isSelected ? "accent" : "text";
  return (
    <Touchable
      onPress={onPress}
      style={[styles.item, isSelected && { backgroundColor: tones.accent.tint }]}
    >
      <Icon name={`${icon}-outline`} size={22} color={color} />
      <AppText variant="strong" color={color} style={styles.label}>
        {role === "admin" ? adminLabel : label}
      </AppText>
      {route.MenuBadge && <route.MenuBadge />}
    </Touchable>
  );
}

export function DrawerMenu({ state, navigation }) {
  const user = useCurrentUser();
  const isClosed = useDrawerStatus() === "closed";
  const { tabs, drawer } = WORKSPACES[user.role];
  const selectedTab = getFocusedRouteNameFromRoute(state.routes[0]) ?? tabs[0];

  function openRoute(name) {
    navigation.closeDrawer();
    if (tabs.includes(name)) navigation.navigate("Tabs", { screen: name });
    else navigation.navigate(name);
  }

  return (
    <SafeAreaView role="navigation" aria-label="Menu" aria-hidden={isClosed} style={styles.menu}>
      <ScrollView contentContainerStyle={styles.content}>
        <ListRow
          leading={<Avatar name={user.fullName} size={52} />}
          title={user.fullName}
          subtitle={joinParts(ROLES[user.role].shortLabel, user.company.name)}
        />
        {drawer.map(({ title, items }) => (
          <View key={items[0]}>
            {title ? (
              <AppText variant="section" style={styles.sectionTitle}>
                {title}
              </AppText>
            ) : (
              <Divider style={styles.divider} />
            )}
            {items
              .flatMap((name) => findRoute(user.role, name) ?? [])
              .map((route) => (
                <MenuItem
                  key={route.name}
                  route={route}
                  isSelected={route.name === selectedTab}
                  onPress={() => openRoute(route.name)}
                />
              ))}
          </View>
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  content: { padding: spacing.md },
  divider: { marginVertical: spacing.sm },
  sectionTitle: { marginTop: spacing.md, marginBottom: spacing.xs, marginLeft: spacing.md },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  label: { flex: 1, fontWeight: "600" },
});
