import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing, useTheme } from "../assets/theme";
import { AppText, Icon, Touchable } from "../components";
import { CenterButton } from "./CenterButton";
import { getDestination } from "./workspaces";

const NARROW_WINDOW_WIDTH = 360;

function TabButton({ routeName, isSelected, onPress }) {
  const { label, icon } = getDestination(routeName);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const color = isSelected ? "accent" : "muted";
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      routeName={route.name}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(route.name)}
    />
  ));
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.bar, surface, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabList}>
        {tabs.slice(0, 2)}
        <View style={styles.centerGap} />
        {tabs.slice(2)}
      </View>
      <CenterButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabList: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: spacing.sm },
  label: { fontSize: 11, fontWeight: "600", maxWidth: 90, marginHorizontal: -spacing.sm },
  narrowLabel: { fontSize: 10, letterSpacing: -0.2 },
  centerGap: { width: 64 },
});
