import { candidateResource } from "../features/candidates";
import { useColleagues } from "../features/colleagues";
import { useFeedbackList } from "../features/feedback";
import { interviewResource } from "../features/interviews";
import { useOpenRequirements } from "../features/requirements";
import { submissionResource, useRecentJobs } from "../features/submissions";
import { useListPrefetch, useRecordPrefetch } from "../features/sync";

/** Keeps the data that forms and notifications open cached, so that they work offline. */
export function OfflinePrefetch() {
  useListPrefetch(candidateResource);
  useColleagues();
  useFeedbackList({});
  useRecentJobs();
  useOpenRequirements();
  useRecordPrefetch(candidateResource, { pageCount: 10 });
  useRecordPrefetch(submissionResource, { pageCount: 2 });
  useRecordPrefetch(interviewResource, { pageCount: 1 });
  return null;
}
