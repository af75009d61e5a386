import { useState } from "react";

import { isMarketable } from "../lib/hotlistText";

/** The ordered candidates of the hotlist on screen. It follows `hotlist` until the user edits it. */
export function useHotlistSelection(hotlist, initialCandidate) {
  const [editedIds, setEditedIds] = useState(initialCandidate ? [initialCandidate.id] : null);
  const [addedCandidates, setAddedCandidates] = useState(
    initialCandidate ? [initialCandidate] : [],
  );

  const savedIds = hotlist?.candidateIds ?? [];
  const candidateIds = editedIds ?? savedIds;
  const isSelected = ({ id }) => candidateIds.includes(id);

  function findCandidate(id) {
    const source = savedIds.includes(id) ? hotlist.candidates : addedCandidates;
    return source.find((candidate) => candidate.id === id);
  }

  const candidates = candidateIds.map(findCandidate).filter(isMarketable);
  const excludedIds = candidateIds.filter((id) => !isMarketable(findCandidate(id)));

  return {
    candidateIds,
    candidates,
    excludedCount: excludedIds.length,
    hasChanges: candidateIds.join() !== savedIds.join(),
    isSelected,
    addCandidates(rows) {
      const newRows = rows.filter((row) => !isSelected(row));
      setAddedCandidates([...newRows, ...addedCandidates]);
      setEditedIds([...candidateIds, ...newRows.map(({ id }) => id)]);
    },
    removeIds: (ids) => setEditedIds(candidateIds.filter((id) => !ids.includes(id))),
    removeExcluded: () => setEditedIds(candidates.map((candidate) => candidate.id)),
    moveCandidate({ fromIndex, toIndex }) {
      const ids = candidates.map((candidate) => candidate.id);
      const [movedId] = ids.splice(fromIndex, 1);
      ids.splice(toIndex, 0, movedId);
      setEditedIds([...ids, ...excludedIds]);
    },
  };
}
