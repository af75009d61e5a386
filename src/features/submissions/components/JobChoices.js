import { useWatch } from "react-hook-form";

import { Chip, ChipRow, Column, SectionHeader } from "../../../components";
import { joinParts } from "../../../helpers/format";
import { formatJobRoute, useOpenRequirements } from "../../requirements";
import { useFormFill } from "../hooks/useFormFill";
import { getRecentJobValues, getRequirementValues } from "../lib/submissionForm";
import { removeDuplicates } from "../lib/suggestions";

const MAX_RECENT_JOB_COUNT = 10;

function ChipSection({ title, children }) {
  if (children.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionHeader title={title} />
      <ChipRow>{children}</ChipRow>
    </Column>
  );
}

/** The open requirements and `recentJobs`. One tap on either fills the form. */
export function JobChoices({ recentJobs }) {
  const fillForm = useFormFill();
  const requirements = useOpenRequirements();
  const [candidate, vendorName, client] = useWatch({ name: ["candidate", "vendorName", "client"] });
  const selectedRoute = formatJobRoute({ vendorName, client });
  // A job that has a requirement is offered only as that, so that its submissions are linked.
  const requirementRoutes = requirements.map(formatJobRoute);
  const jobs = removeDuplicates(recentJobs, formatJobRoute)
    .filter((job) => !requirementRoutes.includes(formatJobRoute(job)))
    .slice(0, MAX_RECENT_JOB_COUNT);

  return (
    <>
      <ChipSection title="Open requirements">
        {requirements.map((requirement) => (
          <Chip
            key={requirement.id}
            label={joinParts(requirement.client, requirement.jobTitle)}
            onPress={() => fillForm(getRequirementValues(requirement))}
          />
        ))}
      </ChipSection>
      <ChipSection title="Recent jobs">
        {jobs.map((job) => {
          const route = formatJobRoute(job);
          return (
            <Chip
              key={route}
              label={route}
              isSelected={route === selectedRoute}
              onPress={() => fillForm(getRecentJobValues(job, candidate))}
            />
          );
        })}
      </ChipSection>
    </>
  );
}
