import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { radius, useTheme } from "../assets/theme";
import { IconButton, ListRow, RowGroup, Sheet } from "../components";
import { useCurrentUser } from "../features/session";
import { WORKSPACES } from "./workspaces";

export function CenterButton() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { actions } = WORKSPACES[useCurrentUser().role];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasOneAction = actions.length === 1;

  function openAction({ name }) {
    setIsSheetVisible(false);
    navigation.navigate(name);
  }

  const fill = {
    backgroundColor: colors.primary,
    borderColor: colors.surface,
    boxShadow: `0 6px 12px ${colors.primaryShadow}`,
  };
  return (
    <>
      <IconButton
        icon="add"
        size={30}
        color="onPrimary"
        label={hasOneAction ? actions[0].label : "Quick actions"}
        onPress={() => (hasOneAction ? openAction(actions[0]) : setIsSheetVisible(true))}
        style={[styles.button, fill]}
      />
      {isSheetVisible && (
        <Sheet title="Quick actions" onClose={() => setIsSheetVisible(false)}>
          <RowGroup>
            {actions.map((action) => (
              <ListRow
                key={action.name}
                icon={action.icon}
                tone={action.tone}
                title={action.label}
                onPress={() => openAction(action)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    top: -18,
    alignSelf: "center",
    width: 58,
    height: 58,
    borderWidth: 3,
    borderRadius: radius.full,
  },
});
