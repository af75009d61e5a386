import { Row, SectionHeader, TextField } from "../../../components";
import {
  createRequiredTextRules,
  LONG_TEXT_RULES,
  OPTIONAL_TEXT_RULES,
} from "../../../helpers/formRules";
import { RateFields, SkillsField } from "../../candidates";
import { DIRECT_CLIENT } from "../lib/requirementLabels";
import { AssigneesField } from "./AssigneesField";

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
      <RateFields />
      <SkillsField label="Skills" />
      <SectionHeader title="Team" />
      <AssigneesField />
      <TextField name="notes" label="Notes" rules={LONG_TEXT_RULES} multiline />
    </>
  );
}
