import { useQuery } from "@tanstack/react-query";

import { usePagedQuery } from "../../../api/usePagedQuery";
import { useRecord, useRecordList } from "../../sync";
import { fetchCandidateCount, fetchSkills, fetchTimelinePage } from "../api/candidateApi";
import { candidateResource } from "../lib/candidateResource";

export function useCandidateList(filters) {
  return useRecordList(candidateResource, filters);
}

export function useCandidate(candidateId) {
  return useRecord(candidateResource, candidateId);
}

export function useCandidateTimeline(candidateId) {
  return usePagedQuery({
    queryKey: ["candidates", "timeline", candidateId],
    fetchPage: (params) => fetchTimelinePage(candidateId, params),
  });
}

export function useCandidateCount() {
  return useQuery({ queryKey: ["candidates", "count"], queryFn: fetchCandidateCount }).data?.count;
}

export function useSkillSuggestions() {
  return useQuery({ queryKey: ["candidates", "skills"], queryFn: fetchSkills }).data?.skills ?? [];
}
