import { useNavigation } from "@react-navigation/native";

import {
  Button,
  IconButton,
  isRecordGone,
  Notice,
  QueryScrollContent,
  Screen,
} from "../../components";
import {
  canEditInterview,
  formatInterviewTitle,
  InterviewActions,
  InterviewDetails,
  InterviewTimeCard,
  useInterview,
} from "../../features/interviews";
import { useCurrentUser } from "../../features/session";

function SendFeedbackButton({ interview }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const toId = interview.userId === user.id ? interview.supportUserId : interview.userId;
  if (user.role !== "admin" || !toId || interview.syncState) return null;
  const params = {
    toId,
    targetType: "interview",
    targetId: interview.id,
    targetLabel: formatInterviewTitle(interview),
  };
  return (
    <Button
      isCompact
      variant="tonal"
      icon="chatbubble-ellipses-outline"
      label="Send feedback"
      onPress={() => navigation.navigate("FeedbackForm", params)}
    />
  );
}

export function InterviewDetailScreen({ navigation, route }) {
  const { interviewId } = route.params;
  const user = useCurrentUser();
  const query = useInterview(interviewId);
  const canEdit = Boolean(query.data) && !isRecordGone(query) && canEditInterview(query.data, user);
  const openForm = () => navigation.navigate("InterviewForm", { interviewId });
  return (
    <Screen
      title="Interview"
      action={
        canEdit && <IconButton icon="create-outline" label="Edit interview" onPress={openForm} />
      }
      footer={canEdit && <InterviewActions interview={query.data} />}
    >
      <QueryScrollContent query={query}>
        {(interview) => (
          <>
            <InterviewTimeCard interview={interview} />
            {!canEdit && (
              <Notice
                icon="lock-closed"
                message="Only its recruiter, its support person or an admin can change this interview."
              />
            )}
            <InterviewDetails interview={interview} />
            <SendFeedbackButton interview={interview} />
          </>
        )}
      </QueryScrollContent>
    </Screen>
  );
}
