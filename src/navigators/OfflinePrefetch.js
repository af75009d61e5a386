import { candidateResource } from "../features/candidates";
import { useColleagues } from "../features/colleagues";
import { useRecordPrefetch } from "../features/sync";

/** Keeps the data that the forms need cached, so that they work offline on first use. */
export function OfflinePrefetch() {
  useRecordPrefetch(candidateResource);
  useColleagues();
  return null;
}
