import { useEffect } from "react";
import { useFormContext } from "react-hook-form";

import { useCandidate } from "../../candidates";
import { useColleague } from "../../colleagues";
import { useCurrentUser } from "../../session";

/**
 * Prefills the support person of a new interview until the user chooses one: that of `draft`, else
 * the candidate's, provided that they are an active specialist. `draft` is undefined in an edit.
 */
export function useDefaultSupportUser(draft, candidateId) {
  const { getFieldState, resetField } = useFormContext();
  const isEnabled = useCurrentUser().role !== "support" && Boolean(draft);
  const candidate = useCandidate(isEnabled ? candidateId : undefined).data;
  const colleague = useColleague(draft?.supportUserId ?? candidate?.supportUserId);
  const defaultValue = colleague?.active && colleague.role === "support" ? colleague.id : null;
  useEffect(() => {
    if (isEnabled && !getFieldState("supportUserId").isDirty) {
      resetField("supportUserId", { defaultValue });
    }
  }, [isEnabled, defaultValue, getFieldState, resetField]);
}
