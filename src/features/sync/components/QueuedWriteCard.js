import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import {
  AppText,
  Button,
  Card,
  Column,
  IconButton,
  IconText,
  IconTile,
  Notice,
  Row,
} from "../../../components";
import { formatDateTime } from "../../../helpers/time";
import { useWriteActions } from "../hooks/useWriteActions";
import {
  describeFieldErrors,
  describeOperation,
  describeTypedValues,
  getFixRoute,
  getRecordKind,
} from "../lib/writeLabels";

function RefusalActions({ write, onApplyAgain }) {
  const navigation = useNavigation();
  const fixRoute = getFixRoute(write);
  const buttonProps = { isCompact: true, style: styles.button };
  return (
    <Row gap="sm" canWrap>
      {fixRoute && (
        <Button
          label="Fix"
          icon="create-outline"
          onPress={() => navigation.navigate(...fixRoute)}
          {...buttonProps}
        />
      )}
      <Button
        label="Apply again"
        icon="refresh"
        variant="tonal"
        onPress={onApplyAgain}
        {...buttonProps}
      />
    </Row>
  );
}

/** `waitReason` says why a write that is not refused is still queued. */
export function QueuedWriteCard({ write, waitReason }) {
  const { applyAgain, confirmDiscard } = useWriteActions(write);
  const { icon, tone } = getRecordKind(write);
  const { refusal } = write;
  const typedValues = refusal && describeTypedValues(write);
  const isReadable = refusal?.code !== "unreadable";
  return (
    <Card>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Column gap="none" isFlexible>
          <AppText variant="strong" numberOfLines={2}>
            {write.title}
          </AppText>
          {isReadable && (
            <>
              <AppText variant="secondary" numberOfLines={2}>
                {describeOperation(write)}
              </AppText>
              <AppText variant="secondary">{formatDateTime(write.updatedAt)}</AppText>
            </>
          )}
        </Column>
        <IconButton
          icon="trash-outline"
          size={20}
          color="muted"
          label={`Discard ${write.title}`}
          onPress={confirmDiscard}
        />
      </Row>
      {Boolean(typedValues) && (
        <AppText selectable variant="secondary" color="text">
          {typedValues}
        </AppText>
      )}
      {refusal ? (
        <Notice tone="danger" title={refusal.message} message={describeFieldErrors(refusal)} />
      ) : (
        <IconText icon="time-outline" color="warning" text={waitReason} />
      )}
      {refusal && isReadable && <RefusalActions write={write} onApplyAgain={applyAgain} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
