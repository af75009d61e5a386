import { useNavigation } from "@react-navigation/native";

import { Badge, IconButton, ListRow, Row, RowGroup, SectionHeader } from "../../../components";
import { useCurrentUser } from "../../session";
import { useCodeActions } from "../hooks/useCodeActions";
import { describeCompanyCode } from "../lib/companyCode";

const STEPS = [
  {
    fieldName: "hasOffice",
    title: "Add an office",
    hint: "Where your team checks in",
    icon: "business",
    routeName: "OfficeForm",
  },
  {
    fieldName: "hasTeam",
    title: "Invite your team",
    hint: "Recruiters, support and admins",
    icon: "person-add",
    routeName: "UserForm",
  },
  {
    fieldName: "hasCandidates",
    title: "Add candidates",
    hint: "The consultants you market",
    icon: "people",
    routeName: "CandidateForm",
  },
];

function StepRow({ step, isDone }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={isDone ? "checkmark" : step.icon}
      tone={isDone ? "success" : "primary"}
      title={step.title}
      subtitle={!isDone && step.hint}
      trailing={isDone ? <Badge label="Done" tone="success" /> : undefined}
      onPress={() => navigation.navigate(step.routeName)}
    />
  );
}

function CompanyCodeRow() {
  const { company } = useCurrentUser();
  const { copyCode, shareCode } = useCodeActions(describeCompanyCode(company));
  const buttonProps = { color: "accent", size: 21 };
  return (
    <ListRow
      icon="key"
      tone="accent"
      title={company.code}
      subtitle="Company code"
      trailing={
        <Row gap="none">
          <IconButton icon="copy-outline" label="Copy code" onPress={copyCode} {...buttonProps} />
          <IconButton
            icon="share-outline"
            label="Share code"
            onPress={shareCode}
            {...buttonProps}
          />
        </Row>
      }
    />
  );
}

export function SetupChecklistHomeSection({ home }) {
  const checklist = home.setupChecklist;
  if (!checklist) return null;
  const doneCount = STEPS.filter((step) => checklist[step.fieldName]).length;
  return (
    <>
      <SectionHeader title={`Get set up · ${doneCount} of ${STEPS.length} done`} />
      <RowGroup>
        {STEPS.map((step) => (
          <StepRow key={step.fieldName} step={step} isDone={checklist[step.fieldName]} />
        ))}
        <CompanyCodeRow />
      </RowGroup>
    </>
  );
}
