import { useState } from "react";
import { useDispatch } from "react-redux";

import { Button, Notice } from "../../../components";
import { sendWritesNow } from "../lib/writeActions";

export function RetryNotice({ reason }) {
  const dispatch = useDispatch();
  const [isSending, setIsSending] = useState(false);

  async function handlePress() {
    setIsSending(true);
    await dispatch(sendWritesNow());
    setIsSending(false);
  }

  return (
    <>
      <Notice
        tone="warning"
        title={reason}
        message="Your changes are safe on this phone, and Benchline keeps trying."
      />
      <Button
        label="Sync now"
        icon="sync"
        variant="tonal"
        isBusy={isSending}
        onPress={handlePress}
      />
    </>
  );
}
