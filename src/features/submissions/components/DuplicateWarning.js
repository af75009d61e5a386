import { useWatch } from "react-hook-form";

import { Column, Notice } from "../../../components";
import { formatDate, getDateString } from "../../../helpers/time";
import { DIRECT_CLIENT } from "../../requirements";
import { useCurrentUser } from "../../session";
import { useDuplicateCheck } from "../hooks/useDuplicateCheck";
import { getSubmittedAt } from "../lib/submissionForm";

/** `submission` is the one that the form edits, if any. */
export function DuplicateWarning({ submission }) {
  const { timeZone } = useCurrentUser().company;
  const formValues = useWatch();
  const original = useDuplicateCheck({
    id: submission?.id,
    candidateId: submission?.candidateId ?? formValues.candidate?.id,
    client: formValues.client.trim(),
    submittedAt: formValues.submittedDate ? getSubmittedAt(formValues, timeZone) : undefined,
  });
  if (!original) return null;

  const dateText = formatDate(getDateString(original.submittedAt, timeZone));
  const isDirect = original.vendorName === DIRECT_CLIENT;
  const vendorText = isDirect ? "directly" : `through ${original.vendorName}`;
  return (
    <Column role="alert" aria-live="polite">
      <Notice
        tone="warning"
        title={`Already submitted to ${original.client}`}
        message={`${dateText} ${vendorText}, ${original.jobTitle}`}
      />
    </Column>
  );
}
