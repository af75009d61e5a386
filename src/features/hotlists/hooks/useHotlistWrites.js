import { useState } from "react";

import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { useServices } from "../../../services";
import { deleteHotlist, fetchHotlist, patchHotlist, postHotlist } from "../api/hotlistApi";

function useHotlistMutation(mutationFn) {
  return useOnlineMutation({
    mutationFn,
    topics: ["hotlists"],
    offlineMessage: "Changing a saved hotlist needs a connection",
  });
}

/** Edits `hotlist`, or creates one when `hotlist` is undefined. */
export function useSaveHotlist(hotlist) {
  const { crypto } = useServices();
  // One id for every attempt, so that a retry after a lost response creates no duplicate.
  const [newId] = useState(() => crypto.createId());
  return useHotlistMutation((fields) =>
    hotlist ? patchHotlist(hotlist.id, fields) : postHotlist({ ...fields, id: newId }),
  );
}

export function useAddToHotlist(candidateId) {
  return useHotlistMutation(async (hotlistId) => {
    const { candidateIds } = await fetchHotlist(hotlistId);
    return patchHotlist(hotlistId, { candidateIds: [...candidateIds, candidateId] });
  });
}

export function useDeleteHotlist() {
  return useHotlistMutation(deleteHotlist);
}
