import { useState } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../assets/theme";
import { EmptyState, Row, Screen } from "../../components";
import { ExportButton } from "../../features/exports";
import { LiveBadge } from "../../features/live";
import { PeriodPicker, usePeriodSelection } from "../../features/periods";
import { RankingActionSheet, RankingList, RoleFilter, useRankings } from "../../features/rankings";
import { useCurrentUser } from "../../features/session";
import { joinParts } from "../../helpers/format";
import { RECRUITER_ROLES } from "../../helpers/roles";
import { describeTimeZone, formatTimeZone } from "../../helpers/timeZones";

const UNIT_OPTIONS = [
  { value: "week", label: "Weekly" },
  { value: "month", label: "Monthly" },
];

function NoActivityState({ isCurrent, onLogSubmission }) {
  return (
    <EmptyState
      icon="trophy"
      title="No activity this period"
      message={
        isCurrent
          ? "The first submission, interview or placement takes the lead."
          : "No submissions, interviews or placements were logged."
      }
      action={
        isCurrent &&
        onLogSubmission && { label: "Log a submission", icon: "add", onPress: onLogSubmission }
      }
    />
  );
}

export function RankingsScreen({ navigation }) {
  const user = useCurrentUser();
  const selection = usePeriodSelection({ unit: "week", offset: 0 });
  const [role, setRole] = useState();
  const [selectedRow, setSelectedRow] = useState(null);
  const filters = { ...selection.parameters, role };
  const query = useRankings(filters);
  const isAdmin = user.role === "admin";
  const { timeZone } = user.company;
  // The export button leaves an admin's header no room for the full name.
  const timeZoneText = isAdmin ? describeTimeZone(timeZone).abbreviation : formatTimeZone(timeZone);
  const openSubmissionForm = RECRUITER_ROLES.includes(user.role)
    ? () => navigation.navigate("SubmissionForm")
    : undefined;

  function getPressHandler(row) {
    if (isAdmin) return () => setSelectedRow(row);
    if (row.userId !== user.id) return undefined;
    return () => navigation.navigate("Score", { userId: user.id, filters });
  }

  return (
    <Screen
      title="Rankings"
      subtitle={joinParts(selection.label, timeZoneText)}
      action={
        <Row gap="none" style={!isAdmin && styles.badgeOnlyAction}>
          <LiveBadge />
          <ExportButton kind="rankings" filters={filters} />
        </Row>
      }
    >
      <RankingList
        query={query}
        getPressHandler={getPressHandler}
        header={
          <>
            <PeriodPicker unitOptions={UNIT_OPTIONS} selection={selection} />
            <RoleFilter role={role} onChange={setRole} />
          </>
        }
        emptyState={
          <NoActivityState isCurrent={selection.isCurrent} onLogSubmission={openSubmissionForm} />
        }
      />
      {selectedRow && (
        <RankingActionSheet
          row={selectedRow}
          filters={filters}
          period={selection.period}
          onClose={() => setSelectedRow(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badgeOnlyAction: { paddingRight: spacing.sm },
});
