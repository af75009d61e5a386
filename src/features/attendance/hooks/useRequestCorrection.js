import { useCreateRequest } from "../../reviews";
import { CORRECTION_RESOURCE } from "../api/attendanceApi";

/** Returns requestCorrection(formValues). */
export function useRequestCorrection() {
  return useCreateRequest(CORRECTION_RESOURCE).mutateAsync;
}
