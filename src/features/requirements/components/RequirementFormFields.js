import { Row, SectionHeader, SelectField, TextField } from "../../../components";
import { createOptions } from "../../../helpers/format";
import {
  createRequiredTextRules,
  LONG_TEXT_RULES,
  OPTIONAL_TEXT_RULES,
  RATE_RULES,
} from "../../../helpers/formRules";
import { RATE_TERMS_LABELS, SkillsField } from "../../candidates";
import { DIRECT_CLIENT } from "../lib/requirementLabels";
import { AssigneesField } from "./AssigneesField";

const RATE_TERMS_OPTIONS = [{ value: null, label: "Not set" }, ...createOptions(RATE_TERMS_LABELS)];

export function RequirementFormFields() {
  return (
    <>
      <TextField
        name="jobTitle"
        label="Job title"
        rules={createRequiredTextRules("Enter the job title")}
        autoCapitalize="words"
      />
      <TextField
        name="client"
        label="Client"
        rules={createRequiredTextRules("Enter the client")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Row align="flex-start">
        <TextField
          name="vendorName"
          label="Vendor company"
          placeholder={DIRECT_CLIENT}
          rules={OPTIONAL_TEXT_RULES}
          autoCapitalize="words"
          autoCorrect={false}
          isFlexible
        />
        <TextField
          name="vendorContact"
          label="Vendor contact"
          placeholder="Optional"
          rules={OPTIONAL_TEXT_RULES}
          autoCapitalize="words"
          autoCorrect={false}
          isFlexible
        />
      </Row>
      <TextField
        name="jobLocation"
        label="Job location"
        placeholder="City, state or Remote"
        rules={createRequiredTextRules("Enter the location")}
        autoCapitalize="words"
      />
      <Row align="flex-start">
        <TextField
          name="rate"
          label="Rate ($/hr)"
          placeholder="Optional"
          rules={RATE_RULES}
          inputMode="decimal"
          isFlexible
        />
        <SelectField name="rateTerms" label="Terms" options={RATE_TERMS_OPTIONS} isFlexible />
      </Row>
      <SkillsField label="Skills" />
      <SectionHeader title="Team" />
      <AssigneesField />
      <TextField name="notes" label="Notes" rules={LONG_TEXT_RULES} multiline />
    </>
  );
}
