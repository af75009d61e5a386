import { useForm } from "react-hook-form";

import { FormScreen, useToast } from "../../components";
import { FeedbackFormFields, useSendFeedback } from "../../features/feedback";

function getDefaultValues({ toId = null, targetType, targetId, targetLabel } = {}) {
  return { toId, text: "", target: targetId ? { targetType, targetId, targetLabel } : null };
}

export function FeedbackFormScreen({ navigation, route }) {
  const toast = useToast();
  const { mutateAsync: sendFeedback } = useSendFeedback();
  const form = useForm({ defaultValues: getDefaultValues(route.params) });

  async function handleSubmit({ toId, text, target }) {
    const { targetType, targetId } = target ?? {};
    const feedback = await sendFeedback({ toId, text, targetType, targetId });
    toast.showSuccess(`Feedback sent to ${feedback.toName}`);
    navigation.goBack();
  }

  return (
    <FormScreen
      title="New feedback"
      form={form}
      submitLabel="Send feedback"
      onSubmit={handleSubmit}
    >
      <FeedbackFormFields />
    </FormScreen>
  );
}
