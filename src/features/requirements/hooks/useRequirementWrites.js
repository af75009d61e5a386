import { useState } from "react";

import { createRowCreator } from "../../../api/rowCreator";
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
  const [createRow] = useState(() =>
    createRowCreator({
      id: crypto.createId(),
      postRow: createRequirement,
      patchRow: updateRequirement,
    }),
  );
  const creation = useOnlineMutation({ ...MUTATION_OPTIONS, mutationFn: createRow });
  const update = useUpdateRequirement(requirement?.id);
  return function saveRequirement(formValues, initialFormValues) {
    const fields = getRequirementFields(formValues);
    if (!requirement) return creation.mutateAsync(fields);
    return update.mutateAsync(getChangedFields(getRequirementFields(initialFormValues), fields));
  };
}
