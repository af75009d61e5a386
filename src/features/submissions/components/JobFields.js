import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { Chip, ChipRow, Row, TextField } from "../../../components";
import {
  createRequiredTextRules,
  OPTIONAL_TEXT_RULES,
  RATE_RULES,
} from "../../../helpers/formRules";
import { DIRECT_CLIENT } from "../../requirements";
import { useFormFill } from "../hooks/useFormFill";
import { listSuggestions } from "../lib/suggestions";
import { DuplicateWarning } from "./DuplicateWarning";

const UNDISCLOSED_CLIENT = "Client not disclosed";

function Suggestions({ fieldName, names, onSelect }) {
  const suggestions = listSuggestions(names, useWatch({ name: fieldName }));
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map((name) => (
        <Chip key={name} label={name} aria-label={`Use ${name}`} onPress={() => onSelect(name)} />
      ))}
    </ChipRow>
  );
}

export function JobFields({ submission, recentJobs }) {
  const { getValues } = useFormContext();
  const fillForm = useFormFill();
  const [lastFocusedName, setLastFocusedName] = useState(null);
  const getInputProps = (name) => ({
    name,
    autoCapitalize: "words",
    autoCorrect: false,
    onFocus: () => setLastFocusedName(name),
  });

  function selectVendor(vendorName) {
    const lastJob = recentJobs.find((job) => job.vendorName === vendorName);
    const lastContact = vendorName === DIRECT_CLIENT ? "" : lastJob.vendorContact;
    fillForm({ vendorName, vendorContact: getValues("vendorContact") || lastContact });
  }

  return (
    <>
      <Row align="flex-start">
        <TextField
          {...getInputProps("vendorName")}
          label="Vendor company"
          rules={createRequiredTextRules("Enter the vendor")}
          isFlexible
        />
        <TextField
          {...getInputProps("vendorContact")}
          label="Vendor contact"
          placeholder="Optional"
          rules={OPTIONAL_TEXT_RULES}
          isFlexible
        />
      </Row>
      {lastFocusedName === "vendorName" && (
        <Suggestions
          fieldName="vendorName"
          names={[DIRECT_CLIENT, ...recentJobs.map((job) => job.vendorName)]}
          onSelect={selectVendor}
        />
      )}
      <TextField
        {...getInputProps("client")}
        label="Client"
        rules={createRequiredTextRules("Enter the client")}
      />
      {lastFocusedName === "client" && (
        <Suggestions
          fieldName="client"
          names={[UNDISCLOSED_CLIENT, ...recentJobs.map((job) => job.client)]}
          onSelect={(client) => fillForm({ client })}
        />
      )}
      <DuplicateWarning submission={submission} />
      <TextField
        {...getInputProps("jobTitle")}
        label="Job title"
        rules={createRequiredTextRules("Enter the job title")}
      />
      <Row align="flex-start">
        <TextField
          {...getInputProps("jobLocation")}
          label="Job location"
          placeholder="City, state"
          rules={createRequiredTextRules("Enter the location")}
          isFlexible
        />
        <TextField
          {...getInputProps("rate")}
          label="Rate ($/hr)"
          placeholder="Optional"
          rules={RATE_RULES}
          inputMode="decimal"
          isFlexible
        />
      </Row>
    </>
  );
}
