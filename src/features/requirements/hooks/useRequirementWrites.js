import { useState } from "react";

import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { getChangedFields } from "../../../helpers/formRules";
import { useServices } from "../../../services";
import { createRequirement, updateRequirement } from "../api/requirementApi";
import { getRequirementFields } from "../lib/requirementForm";

const MUTATION_OPTIONS = {
  topics: ["requirements"],
  offlineMessage: "Saving a requirement needs a connection",
};

export function useUpdateRequirement(requirementId) {
  return useOnlineMutation({
    ...MUTATION_OPTIONS,
    mutationFn: (changes) => updateRequirement(requirementId, changes),
  });
}

/** Returns a function that edits `requirement`, or creates one when it is undefined. */
export function useSaveRequirement(requirement) {
  const { crypto } = useServices();
  // Every attempt sends the same id, so a retry after a lost response creates no second row.
  const [newId] = useState(() => crypto.createId());
  const creation = useOnlineMutation({ ...MUTATION_OPTIONS, mutationFn: createRequirement });
  const update = useUpdateRequirement(requirement?.id);
  return function saveRequirement(formValues, initialFormValues) {
    const fields = getRequirementFields(formValues);
    if (!requirement) return creation.mutateAsync({ ...fields, id: newId });
    return update.mutateAsync(getChangedFields(getRequirementFields(initialFormValues), fields));
  };
}
