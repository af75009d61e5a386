import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { createRowCreator } from "../../../api/rowCreator";
import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { useServices } from "../../../services";
import { deleteHotlist, fetchHotlist, patchHotlist, postHotlist } from "../api/hotlistApi";
import { getHotlistKey } from "./useHotlistQueries";

function useHotlistMutation(mutationFn) {
  return useOnlineMutation({
    mutationFn,
    topics: ["hotlists"],
    offlineMessage: "Changing a saved hotlist needs a connection",
  });
}

/** A mutation that takes a name, and stores `selection` in `hotlist` or else in a new hotlist. */
export function useSaveHotlist(hotlist, { candidateIds, candidates }) {
  const { crypto } = useServices();
  const queryClient = useQueryClient();
  const [createRow] = useState(() =>
    createRowCreator({ id: crypto.createId(), postRow: postHotlist, patchRow: patchHotlist }),
  );
  return useHotlistMutation(async (name) => {
    const savedHotlist = hotlist
      ? await patchHotlist(hotlist.id, { name, candidateIds })
      : await createRow({ name, candidateIds });
    queryClient.setQueryData(getHotlistKey(savedHotlist.id), { ...savedHotlist, candidates });
    return savedHotlist;
  });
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
