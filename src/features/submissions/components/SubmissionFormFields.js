import { useFormContext, useWatch } from "react-hook-form";

import { Avatar, ListRow, RowGroup } from "../../../components";
import { CandidateField } from "../../candidates";
import { useFormFill } from "../hooks/useFormFill";
import { useRecentAndQueuedJobs } from "../hooks/useSubmissionQueries";
import { getCandidateValues } from "../lib/submissionForm";
import { JobChoices } from "./JobChoices";
import { JobFields } from "./JobFields";
import { LinkedRequirementNotice } from "./LinkedRequirementNotice";
import { SubmittedAtFields } from "./SubmittedAtFields";

function PrefillingCandidateField() {
  const { getValues } = useFormContext();
  const fillForm = useFormFill();
  const previousValues = getCandidateValues(useWatch({ name: "candidate" }));

  function fillCandidateValues(candidate) {
    const { jobTitle, rate } = getCandidateValues(candidate);
    const keepsJobTitle =
      getValues("requirementId") || getValues("jobTitle") !== previousValues.jobTitle;
    fillForm(keepsJobTitle ? { rate } : { rate, jobTitle });
  }

  return <CandidateField onSelect={fillCandidateValues} />;
}

/** `submission` is the one that the form edits, if any. Its candidate cannot change. */
export function SubmissionFormFields({ submission }) {
  const recentJobs = useRecentAndQueuedJobs();
  const requirementId = useWatch({ name: "requirementId" });
  return (
    <>
      {submission ? (
        <RowGroup>
          <ListRow
            leading={<Avatar name={submission.candidateName} />}
            title={submission.candidateName}
            subtitle="Candidate"
          />
        </RowGroup>
      ) : (
        <PrefillingCandidateField />
      )}
      {requirementId && <LinkedRequirementNotice requirementId={requirementId} />}
      {!requirementId && !submission && <JobChoices recentJobs={recentJobs} />}
      <JobFields submission={submission} recentJobs={recentJobs} />
      <SubmittedAtFields canBeNow={!submission} />
    </>
  );
}
