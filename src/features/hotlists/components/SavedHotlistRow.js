import { ListRow } from "../../../components";
import { formatCount, joinParts } from "../../../helpers/format";
import { formatDate, getDateString } from "../../../helpers/time";
import { useColleague } from "../../colleagues";
import { useCurrentUser } from "../../session";

/** A row of a RowGroup. Other props go to the ListRow. */
export function SavedHotlistRow({ hotlist, ...rowProps }) {
  const user = useCurrentUser();
  const author = useColleague(hotlist.userId);
  const subtitle = joinParts(
    formatCount(hotlist.candidateIds.length, "consultant"),
    hotlist.userId === user.id ? formatDate(getDateString(hotlist.updatedAt)) : author?.fullName,
  );
  return (
    <ListRow icon="flame" tone="violet" title={hotlist.name} subtitle={subtitle} {...rowProps} />
  );
}
