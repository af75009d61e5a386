import { useNavigation } from "@react-navigation/native";

import { ListRow, renderDetailRows, RowGroup, SectionHeader } from "../../../components";
import { formatRate } from "../../../helpers/format";
import { formatDate, formatDateTime, getDateString } from "../../../helpers/time";
import { describeTimeZone } from "../../../helpers/timeZones";
import { useColleague } from "../../colleagues";
import { useCurrentUser } from "../../session";

export function SubmissionDetails({ submission }) {
  const navigation = useNavigation();
  const { timeZone } = useCurrentUser().company;
  const recruiter = useColleague(submission.userId);
  const { requirementId, submittedAt, rate } = submission;
  const loggedDate = getDateString(submission.createdAt, timeZone);
  const valuesByLabel = {
    Submitted: `${formatDateTime(submittedAt, timeZone)} ${describeTimeZone(timeZone).abbreviation}`,
    "Logged on": loggedDate !== getDateString(submittedAt, timeZone) && formatDate(loggedDate),
    Rate: rate != null && formatRate(rate),
    "Job location": submission.jobLocation,
    "Vendor contact": submission.vendorContact,
    Recruiter: recruiter?.fullName,
  };
  return (
    <>
      <SectionHeader title="Details" />
      <RowGroup>
        {renderDetailRows(valuesByLabel)}
        {requirementId && (
          <ListRow
            title="Open the requirement"
            onPress={() => navigation.push("RequirementDetail", { requirementId })}
          />
        )}
      </RowGroup>
    </>
  );
}
