import { useNavigation } from "@react-navigation/native";

import {
  AppText,
  getTags,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  SelectField,
  TagField,
  TextField,
} from "../../../components";
import { createIntegerRules } from "../../../helpers/formRules";
import { RECRUITER_ROLES, ROLES } from "../../../helpers/roles";
import { WEEKDAY_NAMES } from "../../../helpers/time";
import { CompanyProfileFields } from "./CompanyProfileFields";

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, value) => ({ value, label }));
const DOMAIN_RULES = {
  validate: (value) => getTags(value).length > 0 || "Add at least one domain",
};
const INTEGER_RULES = createIntegerRules({ max: 1000 });

function IntegerField(fieldProps) {
  return <TextField rules={INTEGER_RULES} inputMode="numeric" isFlexible {...fieldProps} />;
}

function TargetFields() {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Weekly submission targets" />
      <Row align="flex-start">
        {RECRUITER_ROLES.map((role) => (
          <IntegerField key={role} name={`weeklyTargets.${role}`} label={ROLES[role].shortLabel} />
        ))}
      </Row>
      <RowGroup>
        <ListRow
          icon="flag"
          tone="violet"
          title="Targets by person"
          subtitle="Open a recruiter to give them their own"
          onPress={() => navigation.push("Users", { status: "active" })}
        />
      </RowGroup>
    </>
  );
}

function PointFields() {
  return (
    <>
      <SectionHeader title="Ranking points" />
      <Row align="flex-start">
        <IntegerField name="pointWeights.submission" label="Submission" />
        <IntegerField name="pointWeights.interview" label="Interview" />
        <IntegerField name="pointWeights.placement" label="Placement" />
      </Row>
      <AppText variant="secondary">A change also applies to past weeks and months.</AppText>
    </>
  );
}

export function CompanySettingsFields() {
  return (
    <>
      <CompanyProfileFields />
      <SelectField name="weekStartsOn" label="Week starts on" options={WEEKDAY_OPTIONS} />
      <TagField
        name="allowedDomains"
        label="Allowed email domains"
        placeholder="Add a domain"
        hint="Only emails on these domains can be invited or sign in."
        rules={DOMAIN_RULES}
        inputProps={{ inputMode: "url", autoCapitalize: "none" }}
      />
      <TargetFields />
      <PointFields />
    </>
  );
}
