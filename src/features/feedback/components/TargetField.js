import { useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";

import { FieldFrame, IconButton, PickerBox } from "../../../components";
import { useColleague } from "../../colleagues";
import { TargetPicker } from "./TargetPicker";
import { TargetRow } from "./TargetRow";

/** The form value `target` is { targetType, targetId, targetLabel }, or null. */
export function TargetField() {
  const form = useFormContext();
  const { value: target, onChange } = useController({ name: "target" }).field;
  const recipient = useColleague(useWatch({ name: "toId" }));
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  async function openPicker() {
    // The picker lists the recipient's records.
    setIsPickerVisible(await form.trigger("toId"));
  }

  function setTarget(nextTarget) {
    setIsPickerVisible(false);
    onChange(nextTarget);
    // The server reports a target that the recipient may not see as an error of toId.
    form.clearErrors("toId");
  }

  return (
    <FieldFrame label="About (optional)">
      {target ? (
        <TargetRow
          target={target}
          trailing={
            <IconButton
              icon="close"
              size={20}
              color="muted"
              label="Remove record"
              onPress={() => setTarget(null)}
            />
          }
        />
      ) : (
        <PickerBox label="About" placeholder="Choose a record" onPress={openPicker} />
      )}
      {isPickerVisible && recipient && (
        <TargetPicker
          recipient={recipient}
          onSelect={setTarget}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </FieldFrame>
  );
}
