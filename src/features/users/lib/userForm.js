import { getChangedFields, parseDecimal } from "../../../helpers/formRules";
import { RECRUITER_ROLES } from "../../../helpers/roles";
import { requiresHandover } from "./openWork";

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
export function getUserFields({ fullName, email, role, officeId, weeklySubmissionTarget }) {
  const hasTarget = RECRUITER_ROLES.includes(role);
  return {
    fullName,
    email,
    role,
    officeId,
    weeklySubmissionTarget: hasTarget ? parseDecimal(weeklySubmissionTarget) : null,
  };
}

export function getUserChanges(user, formValues) {
  const { role, successorId } = formValues;
  const changes = getChangedFields(
    getUserFields(getUserFormValues(user)),
    getUserFields(formValues),
  );
  return requiresHandover(user.role, role) ? { ...changes, successorId } : changes;
}
