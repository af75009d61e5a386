import { DrawerActions, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing, useTheme } from "../../assets/theme";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../display/AppText";

function NavigationButton({ onClose }) {
  const navigation = useNavigation();
  if (onClose) return <IconButton icon="close" label="Close" onPress={onClose} />;
  if (navigation.getState().type === "tab") {
    const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());
    return <IconButton icon="menu-outline" size={26} label="Open menu" onPress={openDrawer} />;
  }
  return <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />;
}

export function ScreenHeader({ title, subtitle, action, onClose }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.surface }}>
      <View style={[styles.bar, { borderColor: colors.border }]}>
        <NavigationButton onClose={onClose} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </AppText>
          )}
        </View>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
  },
  titles: { flex: 1, paddingVertical: spacing.xs },
});
