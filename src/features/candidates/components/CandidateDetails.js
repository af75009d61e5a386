import { NotesSection, renderDetailRows, RowGroup } from "../../../components";
import { formatCount } from "../../../helpers/format";
import { formatFullDate } from "../../../helpers/time";
import { useColleague } from "../../colleagues";
import { countBenchDays, RATE_TERMS_LABELS } from "../lib/candidateLabels";

export function CandidateDetails({ candidate }) {
  const owner = useColleague(candidate.ownerId);
  const supportUser = useColleague(candidate.supportUserId);
  const benchDayCount = countBenchDays(candidate);
  const valuesByLabel = {
    "Job title": candidate.jobTitle,
    Email: candidate.email,
    Phone: candidate.phone,
    "On the bench": benchDayCount > 0 && formatCount(benchDayCount, "day"),
    "Visa expires": candidate.visaExpiresOn && formatFullDate(candidate.visaExpiresOn),
    Relocation: candidate.relocationNote || (candidate.relocate ? "Yes" : "No"),
    Terms: RATE_TERMS_LABELS[candidate.rateTerms],
    Recruiter: owner?.fullName,
    "Support person": supportUser?.fullName,
  };
  return (
    <>
      <RowGroup>{renderDetailRows(valuesByLabel)}</RowGroup>
      <NotesSection notes={candidate.notes} />
    </>
  );
}
