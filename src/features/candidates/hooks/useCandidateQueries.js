import { useQuery } from "@tanstack/react-query";

import { useRecord, useRecordList } from "../../sync";
import { fetchCandidateCount, fetchSkills } from "../api/candidateApi";
import { candidateResource } from "../lib/candidateResource";

export function useCandidateList(filters) {
  return useRecordList(candidateResource, filters);
}

export function useCandidate(candidateId) {
  return useRecord(candidateResource, candidateId);
}

export function useCandidateCount() {
  return useQuery({ queryKey: ["candidates", "count"], queryFn: fetchCandidateCount }).data?.count;
}

export function useSkillSuggestions() {
  return useQuery({ queryKey: ["candidates", "skills"], queryFn: fetchSkills }).data?.skills ?? [];
}
