import {
  CardListSkeleton,
  DetailRow,
  Notice,
  QueryContent,
  RowGroup,
  SectionHeader,
  SelectField,
} from "../../../components";
import { RECRUITER_AND_ADMIN_ROLES } from "../../../helpers/roles";
import { useColleagueOptions } from "../../colleagues";
import { useOpenWork } from "../hooks/useUserQueries";
import { hasOpenWork } from "../lib/openWork";

const OPEN_WORK_LABELS = {
  candidateCount: "Candidates",
  interviewCount: "Upcoming interviews",
  requirementCount: "Requirements",
};

function SuccessorField({ user }) {
  // Support work can be left unassigned. Recruiting work needs an owner.
  const isSupport = user.role === "support";
  const options = useColleagueOptions(isSupport ? ["support"] : RECRUITER_AND_ADMIN_ROLES).filter(
    (option) => option.value !== user.id,
  );
  return (
    <SelectField
      name="successorId"
      label="Who takes over"
      hint={`Past work and points stay with ${user.fullName}.`}
      options={isSupport ? [...options, { value: null, label: "No one" }] : options}
      rules={{ required: !isSupport && "Choose who takes over" }}
    />
  );
}

function OpenWorkFields({ user, openWork }) {
  if (!hasOpenWork(openWork)) return <Notice tone="success" title="Nothing to hand over" />;
  return (
    <>
      <RowGroup>
        {Object.entries(OPEN_WORK_LABELS)
          .filter(([name]) => openWork[name] > 0)
          .map(([name, label]) => (
            <DetailRow key={name} label={label} value={openWork[name]} />
          ))}
      </RowGroup>
      <SuccessorField user={user} />
    </>
  );
}

/** Shows the open work of `user`, and sets the form's successorId. */
export function HandoverFields({ user }) {
  return (
    <>
      <SectionHeader title="Open work to hand over" />
      <QueryContent query={useOpenWork(user.id)} skeleton={<CardListSkeleton cardCount={1} />}>
        {(openWork) => <OpenWorkFields user={user} openWork={openWork} />}
      </QueryContent>
    </>
  );
}
