import { useState } from "react";

import { Button, Sheet, TextInputBox } from "../src/components";

export function FakeDateTimePicker({ mode, title, value, onSelect, onClose }) {
  const [text, setText] = useState(value);

  function confirmSelection() {
    onClose();
    onSelect(text);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextInputBox
        // In a browser, the type attribute turns the input into its own date or time control.
        ref={(input) => input?.setAttribute?.("type", mode)}
        aria-label="Picker value"
        value={text}
        onChangeText={setText}
      />
      <Button label="Done" isDisabled={!text} onPress={confirmSelection} />
    </Sheet>
  );
}
