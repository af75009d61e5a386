import { useRef, useState } from "react";

import { ApiError } from "../../../api/ApiError";
import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { useServices } from "../../../services";
import { readPosition } from "../../location";
import { useCurrentUser } from "../../session";

/** A write that reads the position and passes it to `postPosition`. It ignores a second start. */
export function usePositionWrite({ postPosition, offlineMessage, onSuccess, onError }) {
  const { location } = useServices();
  const { office } = useCurrentUser();
  const isRunningRef = useRef(false);
  const [isLocating, setIsLocating] = useState(false);
  const mutation = useOnlineMutation({
    async mutationFn() {
      // Checked here too, so that a user without an office is not asked for their location.
      if (!office) {
        throw new ApiError(undefined, {
          code: "no_office",
          detail: "You don't have an office yet",
        });
      }
      setIsLocating(true);
      return postPosition(await readPosition(location).finally(() => setIsLocating(false)));
    },
    topics: ["attendance"],
    offlineMessage,
  });

  async function startWrite() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await mutation.mutateAsync().then(onSuccess, onError);
    isRunningRef.current = false;
  }

  return {
    startWrite,
    isBusy: mutation.isPending,
    isLocating,
    error: mutation.error,
    clearError: mutation.reset,
  };
}
