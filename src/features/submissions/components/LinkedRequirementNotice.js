import { Notice } from "../../../components";
import { joinParts } from "../../../helpers/format";
import { useRequirement } from "../../requirements";
import { useFormFill } from "../hooks/useFormFill";

export function LinkedRequirementNotice({ requirementId }) {
  const fillForm = useFormFill();
  const { data: requirement } = useRequirement(requirementId);
  return (
    <Notice
      icon="briefcase"
      title="For a requirement"
      message={requirement && joinParts(requirement.client, requirement.jobTitle)}
      action={{ label: "Unlink", onPress: () => fillForm({ requirementId: null }) }}
    />
  );
}
