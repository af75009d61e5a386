import { useCallback, useState } from "react";

import {
  AddButton,
  EmptyState,
  NoMatchState,
  PagedList,
  Screen,
  useFilters,
} from "../../components";
import { ExportButton } from "../../features/exports";
import { useHome } from "../../features/home";
import { useCurrentUser } from "../../features/session";
import {
  SubmissionFilters,
  SubmissionRow,
  SubmissionStatusSheet,
  useSubmissionActions,
  useSubmissionList,
} from "../../features/submissions";
import { formatDayHeading, getDateString } from "../../helpers/time";

function formatRecentCount(home) {
  if (!home) return undefined;
  if (home.teamToday) return `${home.teamToday.submissionCount} today`;
  return `${home.weeklySubmissionCount} this week`;
}

function NoSubmissionsState({ filters, onClear, onAdd }) {
  const filterCount = Object.keys(filters).length;
  if (filterCount === 1 && filters.isQuiet) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title="Nothing needs a follow-up"
        message="Submissions show up here when they go quiet."
        action={{ label: "See all submissions", variant: "tonal", onPress: onClear }}
      />
    );
  }
  if (filterCount > 0) return <NoMatchState onClear={onClear} />;
  return (
    <EmptyState
      icon="paper-plane"
      title="No submissions yet – log your first"
      message="Every candidate sent to a vendor shows up here, with its outcome."
      action={{ label: "Log submission", icon: "add", onPress: onAdd }}
    />
  );
}

export function SubmissionsScreen({ navigation, route }) {
  const { timeZone } = useCurrentUser().company;
  const { filters, hasFilters, updateFilters, clearFilters } = useFilters(route.params);
  const query = useSubmissionList(filters);
  const { data: home } = useHome();
  const { changeStatus } = useSubmissionActions();
  const [sheetSubmission, setSheetSubmission] = useState(null);
  const today = getDateString(new Date(), timeZone);
  const hasNoSubmissions = query.isSuccess && query.rows.length === 0 && !hasFilters;
  const openForm = () =>
    navigation.navigate("SubmissionForm", { candidateId: filters.candidateId });
  const renderSubmission = useCallback(
    (submission) => (
      <SubmissionRow
        submission={submission}
        showFollowUp={filters.isQuiet}
        onPress={() => navigation.navigate("SubmissionDetail", { submissionId: submission.id })}
        onOpenStatuses={setSheetSubmission}
      />
    ),
    [filters.isQuiet, navigation],
  );

  return (
    <Screen
      title="Submissions"
      subtitle={hasFilters ? undefined : formatRecentCount(home)}
      action={
        <>
          <ExportButton kind="submissions" filters={filters} />
          <AddButton label="New submission" onPress={openForm} />
        </>
      }
    >
      <PagedList
        query={query}
        header={
          !hasNoSubmissions && <SubmissionFilters filters={filters} onChange={updateFilters} />
        }
        getSectionTitle={({ submittedAt }) =>
          formatDayHeading(getDateString(submittedAt, timeZone), today)
        }
        renderRow={renderSubmission}
        emptyState={
          <NoSubmissionsState filters={filters} onClear={clearFilters} onAdd={openForm} />
        }
      />
      {sheetSubmission && (
        <SubmissionStatusSheet
          submission={sheetSubmission}
          onChangeStatus={changeStatus}
          onClose={() => setSheetSubmission(null)}
        />
      )}
    </Screen>
  );
}
