import { useNavigation } from "@react-navigation/native";

import { Button, CardListSkeleton, EmptyState, Notice, QueryContent } from "../../../components";
import { formatCount } from "../../../helpers/format";
import { useSubmissionList } from "../hooks/useSubmissionQueries";
import { SubmissionCard } from "./SubmissionCard";

export function RequirementSubmissions({ requirement }) {
  const navigation = useNavigation();
  const query = useSubmissionList({ requirementId: requirement.id });
  const { rows, hasNextPage } = query;
  const hiddenCount = hasNextPage ? 0 : requirement.submissionCount - rows.length;
  return (
    <QueryContent query={query} skeleton={<CardListSkeleton cardCount={2} />}>
      {() => (
        <>
          {rows.map((submission) => (
            <SubmissionCard
              key={submission.id}
              showCandidate
              submission={submission}
              onPress={() => navigation.push("SubmissionDetail", { submissionId: submission.id })}
            />
          ))}
          {hasNextPage && (
            <Button
              label="Show more"
              variant="tonal"
              isBusy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
          {hiddenCount > 0 && query.isFetched && (
            <Notice title={`Colleagues have logged ${formatCount(hiddenCount, "submission")}`} />
          )}
          {rows.length === 0 && hiddenCount === 0 && (
            <EmptyState
              isCompact
              icon="paper-plane"
              title="No submissions yet"
              message="Candidates you submit to this job show up here."
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
