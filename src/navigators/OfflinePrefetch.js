import { candidateResource } from "../features/candidates";
import { useColleagues } from "../features/colleagues";
import { interviewResource } from "../features/interviews";
import { useOpenRequirements } from "../features/requirements";
import { submissionResource, useRecentJobs } from "../features/submissions";
import { useListPrefetch, useRecordPrefetch } from "../features/sync";

/** Keeps the data that the forms need cached, so that they work offline on first use. */
export function OfflinePrefetch() {
  useListPrefetch(candidateResource);
  useColleagues();
  useRecentJobs();
  useOpenRequirements();
  useRecordPrefetch(candidateResource, { pageCount: 10 });
  useRecordPrefetch(submissionResource, { pageCount: 2 });
  useRecordPrefetch(interviewResource, { pageCount: 1 });
  return null;
}
