import { setStringAsync } from "expo-clipboard";

import { Button, Column, Row, useToast } from "../../../components";
import { formatCount, joinParts } from "../../../helpers/format";
import { useServices } from "../../../services";

export function HotlistShareButtons({ lines, excludedCount }) {
  const { files } = useServices();
  const toast = useToast();
  const text = lines.join("\n");

  async function copyText() {
    await setStringAsync(text);
    const copiedMessage = `Copied ${formatCount(lines.length, "consultant")}`;
    toast.showSuccess(joinParts(copiedMessage, excludedCount > 0 && `${excludedCount} left out`));
  }

  return (
    <Row gap="sm">
      <Button
        label="Share"
        icon="share-outline"
        variant="secondary"
        isDisabled={!text}
        onPress={() => files.shareText(text)}
      />
      <Column isFlexible>
        <Button label="Copy" icon="copy-outline" isDisabled={!text} onPress={copyText} />
      </Column>
    </Row>
  );
}
