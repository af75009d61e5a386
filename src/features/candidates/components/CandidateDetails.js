import { AppText, Card, DetailRow, RowGroup, SectionHeader } from "../../../components";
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
      <RowGroup>
        {Object.entries(valuesByLabel)
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <DetailRow key={label} label={label} value={value} />
          ))}
      </RowGroup>
      {Boolean(candidate.notes) && (
        <>
          <SectionHeader title="Notes" />
          <Card>
            <AppText selectable>{candidate.notes}</AppText>
          </Card>
        </>
      )}
    </>
  );
}
