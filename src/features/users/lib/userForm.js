import { getChangedFields, parseDecimal } from "../../../helpers/formRules";
import { RECRUITER_ROLES } from "../../../helpers/roles";

export function getUserFormValues(user = {}) {
  return {
    fullName: user.fullName ?? "",
    email: user.email ?? "",
    role: user.role ?? "bench_sales",
    officeId: user.officeId ?? null,
    weeklySubmissionTarget: user.hasCustomTarget ? String(user.weeklySubmissionTarget) : "",
    successorId: null,
  };
}

/** Converts form values to API fields. A null target follows the role's target. */
export function getUserFields({ weeklySubmissionTarget, ...formValues }) {
  const hasTarget = RECRUITER_ROLES.includes(formValues.role);
  return {
    ...formValues,
    weeklySubmissionTarget: hasTarget ? parseDecimal(weeklySubmissionTarget) : null,
  };
}

export function getUserChanges(user, formValues) {
  return getChangedFields(getUserFields(getUserFormValues(user)), getUserFields(formValues));
}
