import { Avatar, DateField, ListRow, Notice, RowGroup } from "../../../components";
import { formatCount, joinParts } from "../../../helpers/format";
import { useCurrentUser } from "../../session";

const START_DATE_RULES = { required: "Choose the start date", deps: ["endDate"] };
const END_DATE_RULES = {
  validate: (endDate, { startDate }) =>
    !endDate || !startDate || endDate >= startDate || "The end date can't be before the start date",
};

export function PlacementFormFields({ submission, isNew }) {
  const { pointWeights } = useCurrentUser().company;
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={submission.candidateName} />}
          title={submission.candidateName}
          subtitle={joinParts(submission.jobTitle, submission.client)}
        />
      </RowGroup>
      <DateField name="startDate" label="Start date" rules={START_DATE_RULES} />
      <DateField
        name="endDate"
        label="End date"
        placeholder="Optional"
        hint="Home flags the placement when its end is near."
        rules={END_DATE_RULES}
        isClearable
      />
      {isNew && (
        <Notice
          tone="success"
          icon="ribbon"
          title={`A placement earns ${formatCount(pointWeights.placement, "point")}`}
          message="The candidate's status changes to Placed."
        />
      )}
    </>
  );
}
