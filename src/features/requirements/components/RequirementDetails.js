import { DetailRow, NotesSection, RowGroup } from "../../../components";
import { formatDate, getDateString } from "../../../helpers/time";
import { useColleague, useColleagues } from "../../colleagues";

export function RequirementDetails({ requirement }) {
  const { data: colleagues = [] } = useColleagues();
  const creator = useColleague(requirement.createdById);
  const assigneeNames = colleagues
    .filter(({ id }) => requirement.assigneeIds.includes(id))
    .map(({ fullName }) => fullName);
  return (
    <>
      <RowGroup>
        {Boolean(requirement.vendorContact) && (
          <DetailRow label="Vendor contact" value={requirement.vendorContact} />
        )}
        {colleagues.length > 0 && (
          <DetailRow label="Assigned to" value={assigneeNames.join(", ") || "No one"} />
        )}
        {creator && <DetailRow label="Added by" value={creator.fullName} />}
        <DetailRow label="Added on" value={formatDate(getDateString(requirement.createdAt))} />
      </RowGroup>
      <NotesSection notes={requirement.notes} />
    </>
  );
}
