import { useNavigation } from "@react-navigation/native";

import { ListRow, RowGroup, SectionHeader } from "../../../components";
import { joinParts } from "../../../helpers/format";
import { formatSubmissionCount } from "../lib/requirementLabels";

export function RequirementsHomeSection({ home }) {
  const navigation = useNavigation();
  if (!home.assignedRequirements?.length) return null;
  return (
    <>
      <SectionHeader
        title="Your requirements"
        action={{
          label: "See all",
          "aria-label": "See all requirements",
          onPress: () => navigation.navigate("Requirements"),
        }}
      />
      <RowGroup>
        {home.assignedRequirements.map((requirement) => (
          <ListRow
            key={requirement.id}
            icon="briefcase"
            tone={requirement.submissionCount === 0 ? "warning" : "accent"}
            title={requirement.jobTitle}
            subtitle={joinParts(requirement.client, formatSubmissionCount(requirement))}
            onPress={() =>
              navigation.navigate("RequirementDetail", { requirementId: requirement.id })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
