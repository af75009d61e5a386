import { useCallback } from "react";

import { AddButton, NoMatchState, PagedList, Screen, useFilters } from "../../components";
import {
  CandidateCard,
  CandidateFilters,
  NoCandidatesState,
  useCandidateCount,
  useCandidateList,
} from "../../features/candidates";
import { ExportButton } from "../../features/exports";
import { useCurrentUser } from "../../features/session";
import { formatNumber } from "../../helpers/format";

const SCOPE_BY_ROLE = { admin: "in your company", support: "that you support" };

export function CandidatesScreen({ navigation, route }) {
  const { role } = useCurrentUser();
  const { filters, hasFilters, resetKey, updateFilters, clearFilters } = useFilters(route.params);
  const query = useCandidateList(filters);
  const count = useCandidateCount();
  const openForm = role === "support" ? undefined : () => navigation.navigate("CandidateForm");
  const hasNoCandidates = query.isSuccess && query.rows.length === 0 && !hasFilters;
  const scope = SCOPE_BY_ROLE[role] ?? "assigned to you";
  const renderCandidate = useCallback(
    (candidate) => (
      <CandidateCard
        candidate={candidate}
        onPress={() => navigation.navigate("CandidateDetail", { candidateId: candidate.id })}
      />
    ),
    [navigation],
  );

  return (
    <Screen
      title="Candidates"
      subtitle={count > 0 && `${formatNumber(count)} ${scope}`}
      action={
        openForm && (
          <>
            <ExportButton kind="candidates" filters={filters} />
            <AddButton label="New candidate" onPress={openForm} />
          </>
        )
      }
    >
      <PagedList
        query={query}
        header={
          !hasNoCandidates && (
            <CandidateFilters key={resetKey} filters={filters} onChange={updateFilters} />
          )
        }
        renderRow={renderCandidate}
        emptyState={
          hasFilters ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <NoCandidatesState onAdd={openForm} />
          )
        }
      />
    </Screen>
  );
}
