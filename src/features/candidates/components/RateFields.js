import { Row, SelectField, TextField } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { RATE_RULES } from "../../../helpers/formRules";
import { RATE_TERMS_LABELS } from "../lib/candidateLabels";

const RATE_TERMS_OPTIONS = [{ value: null, label: "Not set" }, ...createOptions(RATE_TERMS_LABELS)];

export function RateFields() {
  return (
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
  );
}
