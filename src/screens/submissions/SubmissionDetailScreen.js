import {
  Button,
  IconButton,
  isRecordGone,
  Notice,
  QueryScrollContent,
  Screen,
} from "../../components";
import { SendFeedbackButton } from "../../features/feedback";
import { useCurrentUser } from "../../features/session";
import {
  canEditSubmission,
  isOpenSubmission,
  SubmissionDetails,
  SubmissionProgress,
  submissionResource,
  SubmissionSummary,
  useSubmission,
} from "../../features/submissions";
import { SubmissionInterviews } from "./SubmissionInterviews";

export function SubmissionDetailScreen({ navigation, route }) {
  const { submissionId } = route.params;
  const user = useCurrentUser();
  const query = useSubmission(submissionId);
  const submission = isRecordGone(query) ? undefined : query.data;
  const isSupport = user.role === "support";
  const canEdit = submission !== undefined && canEditSubmission(submission, user);

  const openForm = () => navigation.navigate("SubmissionForm", { submissionId });
  const scheduleInterview = () =>
    navigation.navigate("InterviewForm", { submissionId, candidateId: submission.candidateId });

  return (
    <Screen
      title="Submission"
      action={
        canEdit && <IconButton icon="create-outline" label="Edit submission" onPress={openForm} />
      }
      footer={
        canEdit &&
        isOpenSubmission(submission) && (
          <Button label="Schedule interview" icon="calendar" onPress={scheduleInterview} />
        )
      }
    >
      <QueryScrollContent query={query}>
        {() => (
          <>
            <SubmissionSummary submission={submission} />
            {!isSupport && <SubmissionProgress submission={submission} canEdit={canEdit} />}
            <SubmissionInterviews submissionId={submissionId} />
            {isSupport ? (
              <Notice message="Only the recruiter and admins see the status, rate and dates." />
            ) : (
              <SubmissionDetails submission={submission} />
            )}
            {!submission.syncState && (
              <SendFeedbackButton
                toId={submission.userId}
                targetType="submission"
                targetId={submissionId}
                targetLabel={submissionResource.describeRecord(submission)}
              />
            )}
          </>
        )}
      </QueryScrollContent>
    </Screen>
  );
}
