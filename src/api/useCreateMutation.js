import { useRef } from "react";

import { useServices } from "../services";
import { useOnlineMutation } from "./useOnlineMutation";

/**
 * An online create that adds a client `id` to the fields. A retry with equal fields repeats the
 * id, so a lost response never causes a second row.
 */
export function useCreateMutation({ mutationFn, ...options }) {
  const { crypto } = useServices();
  const lastAttemptRef = useRef(null);
  return useOnlineMutation({
    ...options,
    async mutationFn(fields) {
      const serializedFields = JSON.stringify(fields);
      if (lastAttemptRef.current?.serializedFields !== serializedFields) {
        lastAttemptRef.current = { serializedFields, id: crypto.createId() };
      }
      const row = await mutationFn({ ...fields, id: lastAttemptRef.current.id });
      lastAttemptRef.current = null;
      return row;
    },
  });
}
