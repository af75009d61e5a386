import { StyleSheet } from "react-native";

import { spacing } from "../../assets/theme";
import { Button } from "../controls/Button";
import { AppText } from "../display/AppText";
import { IconTile } from "../display/IconTile";
import { Column } from "../layout/Stack";
import { Sheet } from "./Sheet";

/** Explains a situation and offers `action`, which holds the props of a Button. */
export function MessageSheet({
  icon,
  tone = "warning",
  title,
  message,
  action,
  cancelLabel = "Not now",
  onClose,
}) {
  return (
    <Sheet label={title} onClose={onClose}>
      <Column style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={76} />
        <AppText role="heading" aria-level={2} variant="title" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} />}
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", paddingBottom: spacing.sm },
});
