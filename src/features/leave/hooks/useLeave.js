import { useQuery } from "@tanstack/react-query";

import { useCreateRequest } from "../../reviews";
import { fetchLeaveSummary, LEAVE_RESOURCE } from "../api/leaveApi";

export function useLeaveSummary() {
  return useQuery({ queryKey: ["leave", "summary"], queryFn: fetchLeaveSummary });
}

/** Returns requestLeave(formValues). */
export function useRequestLeave() {
  const { mutateAsync } = useCreateRequest(LEAVE_RESOURCE);
  return (values) =>
    mutateAsync({ ...values, endDate: values.halfDay ? values.startDate : values.endDate });
}
