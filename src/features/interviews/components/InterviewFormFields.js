import { useFormContext, useWatch } from "react-hook-form";

import {
  Avatar,
  ChoiceField,
  ListRow,
  RowGroup,
  SectionHeader,
  SelectField,
  TextField,
} from "../../../components";
import { createOptions, joinParts } from "../../../helpers/format";
import {
  createLengthRules,
  createRequiredTextRules,
  LONG_TEXT_RULES,
  OPTIONAL_TEXT_RULES,
} from "../../../helpers/formRules";
import { CandidateField } from "../../candidates";
import { useSubmission, useSubmissionList } from "../../submissions";
import { useDefaultSupportUser } from "../hooks/useDefaultSupportUser";
import { INTERVIEW_MODES, INTERVIEW_ROUNDS } from "../lib/interviewLabels";
import { InterviewTimeFields } from "./InterviewTimeFields";

const MEETING_URL_RULES = {
  ...createLengthRules(2000),
  pattern: {
    value: /^\s*(https:\/\/([a-z\d-]+\.)+[a-z]{2,}([:/?#]\S*)?\s*)?$/i,
    message: "Enter a link that starts with https://",
  },
};

function SubmissionField({ candidateId }) {
  const { setValue } = useFormContext();
  const { rows } = useSubmissionList({ candidateId });
  // The list omits the selected submission after a reassignment, or when it is on a later page.
  const selected = useSubmission(useWatch({ name: "submissionId" })).data;
  const isSelectedMissing = selected && !rows.some(({ id }) => id === selected.id);
  const submissions = isSelectedMissing ? [selected, ...rows] : rows;
  const options = submissions.map(({ id, client, jobTitle, vendorName }) => ({
    value: id,
    label: joinParts(client, jobTitle),
    hint: `via ${vendorName}`,
  }));

  function copySubmissionFields(event) {
    const submission = submissions.find(({ id }) => id === event.target.value);
    if (!submission) return;
    for (const name of ["client", "vendorName"]) {
      setValue(name, submission[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <SelectField
      name="submissionId"
      label="Submission"
      placeholder="Linked submission"
      options={[{ value: null, label: "Not linked" }, ...options]}
      rules={{ onChange: copySubmissionFields }}
    />
  );
}

function MeetingFields() {
  return (
    <>
      <ChoiceField name="mode" label="Mode" options={createOptions(INTERVIEW_MODES)} />
      <TextField
        name="meetingUrl"
        label="Meeting link"
        placeholder="Optional"
        rules={MEETING_URL_RULES}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        name="note"
        label="Meeting note"
        placeholder="Interviewers, dial-in, address, topics"
        hint="The support person sees this note too."
        rules={LONG_TEXT_RULES}
        multiline
      />
    </>
  );
}

/** Takes the `interviewId` of a stored interview, or the `draft` of a new one. */
export function InterviewFormFields({ interviewId, draft }) {
  const { setValue } = useFormContext();
  const candidate = useWatch({ name: "candidate" });
  useDefaultSupportUser(draft, candidate?.id);
  return (
    <>
      {interviewId || draft.candidateId ? (
        <RowGroup>
          <ListRow
            leading={<Avatar name={candidate.fullName} />}
            title={candidate.fullName}
            subtitle="Candidate"
          />
        </RowGroup>
      ) : (
        <CandidateField onSelect={() => setValue("submissionId", null)} />
      )}
      {candidate && <SubmissionField candidateId={candidate.id} />}
      <TextField
        name="client"
        label="Client"
        rules={createRequiredTextRules("Enter the client")}
        autoCapitalize="words"
      />
      <TextField
        name="vendorName"
        label="Vendor"
        placeholder="Optional"
        rules={OPTIONAL_TEXT_RULES}
        autoCapitalize="words"
      />
      <ChoiceField name="round" label="Round" options={createOptions(INTERVIEW_ROUNDS)} />
      <SectionHeader title="Schedule" />
      <InterviewTimeFields interviewId={interviewId} />
      <SectionHeader title="Meeting" />
      <MeetingFields />
    </>
  );
}
