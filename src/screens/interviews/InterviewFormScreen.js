import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { FormScreen, RecordFormLoader, useToast } from "../../components";
import { useCandidate } from "../../features/candidates";
import {
  createDraftForCandidate,
  createDraftForSubmission,
  createFollowUpDraft,
  formatInterviewTitle,
  getInterviewFormValues,
  InterviewFormFields,
  InterviewTimeFields,
  useInterview,
  useSaveInterview,
} from "../../features/interviews";
import { useCurrentUser } from "../../features/session";
import { useSubmission } from "../../features/submissions";

const NEW_TITLE = "New interview";

/** Edits the stored `interview`, or creates one from `draft`. */
function InterviewForm({ title, interview, draft, isTimeOnly }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const toast = useToast();
  const saveInterview = useSaveInterview(interview);
  const form = useForm({ defaultValues: getInterviewFormValues(interview ?? draft, user) });

  async function handleSubmit(formValues) {
    await saveInterview(formValues, form.formState.defaultValues);
    toast.showSuccess("Interview saved");
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      subtitle={isTimeOnly && formatInterviewTitle(interview)}
      form={form}
      submitLabel="Save interview"
      onSubmit={handleSubmit}
    >
      {isTimeOnly ? (
        <InterviewTimeFields interviewId={interview.id} />
      ) : (
        <InterviewFormFields interviewId={interview?.id} draft={draft} />
      )}
    </FormScreen>
  );
}

function PrefilledInterviewForm({ query, createDraft }) {
  return (
    <RecordFormLoader title={NEW_TITLE} query={query}>
      {(record) => <InterviewForm title={NEW_TITLE} draft={createDraft(record)} />}
    </RecordFormLoader>
  );
}

export function InterviewFormScreen({ route }) {
  const { interviewId, isTimeOnly, previousInterviewId, submissionId, candidateId } =
    route.params ?? {};
  const interviewQuery = useInterview(interviewId ?? previousInterviewId);
  const submissionQuery = useSubmission(submissionId);
  const candidateQuery = useCandidate(candidateId);

  if (interviewId) {
    const title = isTimeOnly ? "Reschedule" : "Edit interview";
    return (
      <RecordFormLoader title={title} query={interviewQuery}>
        {(interview) => (
          <InterviewForm title={title} interview={interview} isTimeOnly={isTimeOnly} />
        )}
      </RecordFormLoader>
    );
  }
  if (previousInterviewId) {
    return <PrefilledInterviewForm query={interviewQuery} createDraft={createFollowUpDraft} />;
  }
  if (submissionId) {
    return (
      <PrefilledInterviewForm query={submissionQuery} createDraft={createDraftForSubmission} />
    );
  }
  if (candidateId) {
    return <PrefilledInterviewForm query={candidateQuery} createDraft={createDraftForCandidate} />;
  }
  return <InterviewForm title={NEW_TITLE} draft={{}} />;
}
