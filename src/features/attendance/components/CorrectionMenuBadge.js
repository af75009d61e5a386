import { PendingCountBadge } from "../../reviews";
import { CORRECTION_RESOURCE } from "../api/attendanceApi";

export function CorrectionMenuBadge() {
  return <PendingCountBadge resource={CORRECTION_RESOURCE} />;
}
