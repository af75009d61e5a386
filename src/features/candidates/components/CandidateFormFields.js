import { useWatch } from "react-hook-form";

import {
  DateField,
  Row,
  SectionHeader,
  SelectField,
  SwitchField,
  TextField,
} from "../../../components";
import { createOptions } from "../../../helpers/format";
import {
  createDecimalRules,
  createLengthRules,
  createRequiredTextRules,
  EMAIL_RULES,
  LONG_TEXT_RULES,
  OPTIONAL_TEXT_RULES,
} from "../../../helpers/formRules";
import { RECRUITER_AND_ADMIN_ROLES } from "../../../helpers/roles";
import { ColleagueField } from "../../colleagues";
import { useCurrentUser } from "../../session";
import { CANDIDATE_STATUSES, VISA_LABELS } from "../lib/candidateLabels";
import { RateFields } from "./RateFields";
import { SkillsField } from "./SkillsField";

const EXPERIENCE_RULES = createDecimalRules({
  min: 0,
  max: 50,
  message: "Enter 0 to 50 years",
  isRequired: true,
});
const PHONE_RULES = createLengthRules(40);

function ProfileFields() {
  return (
    <>
      <TextField
        name="fullName"
        label="Full name"
        rules={createRequiredTextRules("Enter the candidate's name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SkillsField label="Primary skills" />
      <Row align="flex-start">
        <TextField
          name="experienceYears"
          label="Experience (years)"
          rules={EXPERIENCE_RULES}
          inputMode="decimal"
          isFlexible
        />
        <SelectField
          name="visa"
          label="Visa"
          options={createOptions(VISA_LABELS)}
          rules={{ required: "Choose a visa" }}
          isFlexible
        />
      </Row>
      <TextField
        name="location"
        label="Current location"
        placeholder="City, state"
        rules={createRequiredTextRules("Enter a location")}
        autoCapitalize="words"
      />
      <SwitchField name="relocate" label="Open to relocation" />
    </>
  );
}

function MarketingFields() {
  const status = useWatch({ name: "status" });
  return (
    <>
      <SectionHeader title="Marketing" />
      <SelectField name="status" label="Status" options={createOptions(CANDIDATE_STATUSES)} />
      {status === "on_bench" && (
        <DateField name="benchSince" label="On bench since" placeholder="Today" />
      )}
      <TextField
        name="jobTitle"
        label="Job title"
        placeholder="Optional"
        rules={OPTIONAL_TEXT_RULES}
        autoCapitalize="words"
      />
      <RateFields />
      <DateField name="availableFrom" label="Available from" placeholder="Now" isClearable />
      <DateField name="visaExpiresOn" label="Visa expires" placeholder="Optional" isClearable />
      <TextField
        name="relocationNote"
        label="Relocation note"
        placeholder="Such as TX only"
        rules={OPTIONAL_TEXT_RULES}
      />
    </>
  );
}

function ContactFields() {
  return (
    <>
      <SectionHeader title="Contact" />
      <TextField
        name="email"
        label="Email"
        placeholder="Optional"
        rules={EMAIL_RULES}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        name="phone"
        label="Phone"
        placeholder="Optional"
        rules={PHONE_RULES}
        inputMode="tel"
      />
    </>
  );
}

function TeamFields() {
  const { role } = useCurrentUser();
  return (
    <>
      <SectionHeader title="Team" />
      {role === "admin" && (
        <ColleagueField name="ownerId" label="Recruiter" roles={RECRUITER_AND_ADMIN_ROLES} />
      )}
      <ColleagueField
        name="supportUserId"
        label="Support person"
        roles={["support"]}
        noneLabel="No one"
      />
      <TextField
        name="notes"
        label="Notes"
        hint="Only the recruiter and admins see notes."
        rules={LONG_TEXT_RULES}
        multiline
      />
    </>
  );
}

export function CandidateFormFields() {
  return (
    <>
      <ProfileFields />
      <MarketingFields />
      <ContactFields />
      <TeamFields />
    </>
  );
}
