import { StyleSheet } from "react-native";

import { spacing } from "../../assets/theme";
import { TextButton } from "../controls/TextButton";
import { AppText } from "../display/AppText";
import { Row } from "./Stack";

/** `action` is { label, onPress }. */
export function SectionHeader({ title, action }) {
  return (
    <Row style={styles.header}>
      <AppText role="heading" aria-level={2} variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} isInline />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  title: { flex: 1 },
});
