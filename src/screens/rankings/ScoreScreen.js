import { useState } from "react";

import { Column, EmptyState, PagedList, Screen, SegmentedControl } from "../../components";
import { SendPersonFeedbackButton } from "../../features/feedback";
import { ACTIVITY_KINDS, findActivityKind, formatPeriod } from "../../features/periods";
import { ScoreCard, ScoreRecordCard, useRankings, useScoreRecords } from "../../features/rankings";
import { useCurrentUser } from "../../features/session";
import { joinParts } from "../../helpers/format";
import { formatDayHeading, getDateString } from "../../helpers/time";
import { formatTimeZone } from "../../helpers/timeZones";
import { useNow } from "../../helpers/useNow";

const KIND_OPTIONS = ACTIVITY_KINDS.map(({ kind, label }) => ({ value: kind, label }));

/** `route.params` is { userId, filters }, where `filters` are those of useRankings. */
export function ScoreScreen({ navigation, route }) {
  const { userId, filters } = route.params;
  const { period, date } = filters;
  const user = useCurrentUser();
  const { timeZone } = user.company;
  const today = getDateString(useNow(), timeZone);
  const row = useRankings(filters).data?.rows.find((item) => item.userId === userId);
  const [kind, setKind] = useState(row?.role === "support" ? "interview" : "submission");
  const query = useScoreRecords({ userId, kind, period, date });
  const activity = findActivityKind(kind);
  const isOwn = userId === user.id;

  function openRecord({ targetId }) {
    if (kind === "interview") navigation.navigate("InterviewDetail", { interviewId: targetId });
    else navigation.navigate("SubmissionDetail", { submissionId: targetId });
  }

  return (
    <Screen
      title={isOwn ? "Your score" : (row?.fullName ?? "Score")}
      subtitle={joinParts(formatPeriod(period, date), formatTimeZone(timeZone))}
      footer={!isOwn && <SendPersonFeedbackButton toId={userId} />}
    >
      <PagedList
        query={query}
        header={
          <Column>
            {row && <ScoreCard row={row} />}
            <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
          </Column>
        }
        getSectionTitle={({ countedAt }) =>
          formatDayHeading(getDateString(countedAt, timeZone), today)
        }
        renderRow={(record) => (
          <ScoreRecordCard record={record} activity={activity} onPress={() => openRecord(record)} />
        )}
        emptyState={
          <EmptyState
            isCompact
            icon={activity.icon}
            tone={activity.tone}
            title={`No ${kind}s this period`}
          />
        }
      />
    </Screen>
  );
}
