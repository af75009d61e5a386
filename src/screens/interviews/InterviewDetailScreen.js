import { IconButton, isRecordGone, Notice, QueryScrollContent, Screen } from "../../components";
import { SendFeedbackButton } from "../../features/feedback";
import {
  canEditInterview,
  formatInterviewTitle,
  getFeedbackRecipientId,
  InterviewActions,
  InterviewDetails,
  InterviewTimeCard,
  useInterview,
} from "../../features/interviews";
import { useCurrentUser } from "../../features/session";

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
            {!interview.syncState && (
              <SendFeedbackButton
                toId={getFeedbackRecipientId(interview, user)}
                targetType="interview"
                targetId={interviewId}
                targetLabel={formatInterviewTitle(interview)}
              />
            )}
          </>
        )}
      </QueryScrollContent>
    </Screen>
  );
}
