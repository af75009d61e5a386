import { useWatch } from "react-hook-form";

import { SelectField, TextField } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { createIntegerRules, createRequiredTextRules } from "../../../helpers/formRules";
import { RECRUITER_ROLES, ROLES } from "../../../helpers/roles";
import { CompanyEmailField } from "../../auth";
import { useOffices } from "../../offices";
import { useCurrentUser } from "../../session";
import { requiresHandover } from "../lib/openWork";
import { HandoverFields } from "./HandoverFields";

const ROLE_HINTS = {
  bench_sales: "Markets your consultants to vendors",
  tech_recruiter: "Sources candidates for requirements",
  support: "Prepares and schedules interviews",
  admin: "Sees everything and manages the company",
};
const ROLE_OPTIONS = createOptions(ROLES).map((option) => ({
  ...option,
  hint: ROLE_HINTS[option.value],
}));
const TARGET_RULES = createIntegerRules({ max: 1000, isRequired: false });

function OfficeField() {
  const { data: offices = [] } = useOffices();
  const officeId = useWatch({ name: "officeId" });
  const officeOptions = offices.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectField
      name="officeId"
      label="Office"
      hint={officeId === null && "They need an office to check in."}
      options={[...officeOptions, { value: null, label: "No office" }]}
    />
  );
}

/** `user` is the stored user, or undefined for an invite. */
export function UserFormFields({ user }) {
  const { company } = useCurrentUser();
  const role = useWatch({ name: "role" });
  return (
    <>
      <TextField
        name="fullName"
        label="Full name"
        rules={createRequiredTextRules("Enter their name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CompanyEmailField placeholder={`name@${company.allowedDomains[0]}`} autoComplete="off" />
      <SelectField name="role" label="Role" options={ROLE_OPTIONS} />
      <OfficeField />
      {RECRUITER_ROLES.includes(role) && (
        <TextField
          name="weeklySubmissionTarget"
          label="Weekly submission target"
          placeholder={String(company.weeklyTargets[role])}
          hint="Leave it empty to follow the target for their role."
          rules={TARGET_RULES}
          inputMode="numeric"
        />
      )}
      {user && requiresHandover(user.role, role) && <HandoverFields user={user} />}
    </>
  );
}
