import { SegmentedControl } from "../../../components";
import { GroupBreakdown } from "./GroupBreakdown";
import { PeopleBreakdown } from "./PeopleBreakdown";

const GROUP_OPTIONS = [
  { value: "person", label: "People" },
  { value: "vendor", label: "Vendors" },
  { value: "client", label: "Clients" },
];

export function Breakdown({ people, selection, group, onChangeGroup }) {
  return (
    <>
      <SegmentedControl options={GROUP_OPTIONS} value={group} onChange={onChangeGroup} />
      {group === "person" ? (
        <PeopleBreakdown people={people} selection={selection} />
      ) : (
        <GroupBreakdown group={group} selection={selection} />
      )}
    </>
  );
}
