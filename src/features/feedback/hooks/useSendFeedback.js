import { useState } from "react";

import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { useServices } from "../../../services";
import { postFeedback } from "../api/feedbackApi";

export function useSendFeedback() {
  const { crypto } = useServices();
  // A retry reuses its id, so it is sent once. Edited fields need a new id, or they count as a replay.
  const [idsByFields] = useState(() => new Map());
  return useOnlineMutation({
    mutationFn(fields) {
      const key = JSON.stringify(fields);
      if (!idsByFields.has(key)) idsByFields.set(key, crypto.createId());
      return postFeedback({ ...fields, id: idsByFields.get(key) });
    },
    topics: ["feedback"],
    offlineMessage: "Sending feedback needs a connection",
  });
}
