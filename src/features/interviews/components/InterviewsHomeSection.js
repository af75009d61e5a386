import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../assets/theme";
import { ListRow, RowGroup, SectionHeader } from "../../../components";
import { useNow } from "../../../helpers/useNow";
import { useCurrentUser } from "../../session";
import { useRecordsWithQueuedWrites } from "../../sync";
import { useRefetchOnStart } from "../hooks/useRefetchOnStart";
import { interviewResource } from "../lib/interviewResource";
import { groupHomeInterviews } from "../lib/interviewSelectors";
import { InterviewRow } from "./InterviewRow";
import { JoinMeetingButton } from "./JoinMeetingButton";

function CurrentSection({ interviews }) {
  if (interviews.length === 0) return null;
  return (
    <>
      <SectionHeader title="Happening now" />
      <RowGroup>
        {interviews.map((interview) => (
          <View key={interview.id}>
            <InterviewRow interview={interview} tone="success" />
            {Boolean(interview.meetingUrl) && (
              <JoinMeetingButton
                isCompact
                variant="tonal"
                meetingUrl={interview.meetingUrl}
                style={styles.joinButton}
              />
            )}
          </View>
        ))}
      </RowGroup>
    </>
  );
}

function UpcomingSection({ interviews }) {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const seeAllAction = {
    label: "See all",
    "aria-label": "See all interviews",
    onPress: () => navigation.navigate("Interviews"),
  };
  return (
    <>
      <SectionHeader
        title={role === "support" ? "Interviews to prepare" : "Next interviews"}
        action={seeAllAction}
      />
      <RowGroup>
        {interviews.map((interview) => (
          <InterviewRow key={interview.id} interview={interview} tone="accent" />
        ))}
        {interviews.length === 0 && (
          <ListRow
            icon="calendar"
            tone="violet"
            title="Nothing coming up"
            subtitle="Schedule an interview"
            onPress={() => navigation.navigate("InterviewForm")}
          />
        )}
      </RowGroup>
    </>
  );
}

function EndedSection({ interviews }) {
  const navigation = useNavigation();
  if (interviews.length === 0) return null;
  return (
    <>
      <SectionHeader title="Needs attention" />
      <RowGroup>
        <ListRow
          title="Outcomes to record"
          onPress={() => navigation.push("Interviews", { needsOutcome: true })}
        />
        {interviews.map((interview) => (
          <InterviewRow key={interview.id} interview={interview} tone="warning" />
        ))}
      </RowGroup>
    </>
  );
}

export function InterviewsHomeSection({ home }) {
  const now = useNow();
  const { currentInterviews, upcomingInterviews, interviewsNeedingOutcome } = home;
  useRefetchOnStart(upcomingInterviews[0]);
  const interviews = useRecordsWithQueuedWrites(interviewResource, [
    ...currentInterviews,
    ...upcomingInterviews,
    ...(interviewsNeedingOutcome ?? []),
  ]);
  // Rows are regrouped by the current time, because `home` may have been cached hours ago.
  const { current, upcoming, ended } = groupHomeInterviews(interviews, now);
  return (
    <>
      <CurrentSection interviews={current} />
      <UpcomingSection interviews={upcoming} />
      {interviewsNeedingOutcome && <EndedSection interviews={ended} />}
    </>
  );
}

const styles = StyleSheet.create({
  joinButton: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
