import { StyleSheet } from "react-native";

import { AppText, Button, GradientCard, Row } from "../../../components";
import { useCodeActions } from "../hooks/useCodeActions";

/** Shows `code` with Copy and Share. Share sends `shareMessage`. */
export function CodeCard({ label, code, caption, shareMessage }) {
  const { copyCode, shareCode } = useCodeActions({ label, code, shareMessage });
  const buttonProps = { variant: "onGradient", isCompact: true, style: styles.button };
  return (
    <GradientCard>
      <AppText variant="label" color="onPrimary">
        {label}
      </AppText>
      <AppText
        selectable
        variant="display"
        color="onPrimary"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.code}
      >
        {code}
      </AppText>
      <AppText variant="secondary" color="onPrimary">
        {caption}
      </AppText>
      <Row gap="sm" canWrap>
        <Button label="Copy" icon="copy-outline" onPress={copyCode} {...buttonProps} />
        <Button label="Share" icon="share-outline" onPress={shareCode} {...buttonProps} />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 30, letterSpacing: 2 },
  button: { flexGrow: 1 },
});
