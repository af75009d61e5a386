import { ChipGroup, useToast } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { useUpdateRequirement } from "../hooks/useRequirementWrites";
import { REQUIREMENT_STATUSES } from "../lib/requirementLabels";

export function RequirementStatusChoice({ requirement }) {
  const toast = useToast();
  const update = useUpdateRequirement(requirement.id);

  function changeStatus(status) {
    if (update.isPending || status === requirement.status) return;
    update.mutate(
      { status },
      {
        onSuccess: () => toast.showSuccess(`Moved to ${REQUIREMENT_STATUSES[status].label}`),
        onError: (error) => toast.showError(error.message),
      },
    );
  }

  return (
    <ChipGroup
      label="Status"
      options={createOptions(REQUIREMENT_STATUSES)}
      value={update.isPending ? update.variables.status : requirement.status}
      onChange={changeStatus}
    />
  );
}
