import { useState } from "react";

import { useServices } from "../services";
import { useOnlineMutation } from "./useOnlineMutation";

/**
 * An online create that adds a client `id` to the fields. A retry with equal fields repeats the
 * id, so a lost response never causes a second row. Edited fields get a new id, because the server
 * would treat them as a replay.
 */
export function useCreateMutation({ mutationFn, ...options }) {
  const { crypto } = useServices();
  const [idsByFields] = useState(() => new Map());
  return useOnlineMutation({
    ...options,
    async mutationFn(fields) {
      const key = JSON.stringify(fields);
      if (!idsByFields.has(key)) idsByFields.set(key, crypto.createId());
      const row = await mutationFn({ ...fields, id: idsByFields.get(key) });
      idsByFields.clear();
      return row;
    },
  });
}
