import { useEffect } from "react";

import { CardListSkeleton, QueryScrollContent, Screen, SectionHeader } from "../../components";
import { FeedbackCard, TargetRow, useFeedback } from "../../features/feedback";
import { useMarkRead, useOpenTarget } from "../../features/notifications";

function FeedbackContent({ feedback }) {
  const openTarget = useOpenTarget();
  const markRead = useMarkRead();
  useEffect(() => {
    markRead({ targetId: feedback.id });
  }, [feedback.id, markRead]);
  return (
    <>
      <FeedbackCard feedback={feedback} />
      {feedback.targetType && (
        <>
          <SectionHeader title="About" />
          <TargetRow target={feedback} onPress={() => openTarget(feedback)} />
        </>
      )}
    </>
  );
}

export function FeedbackDetailScreen({ route }) {
  const query = useFeedback(route.params.feedbackId);
  return (
    <Screen title="Feedback">
      <QueryScrollContent query={query} skeleton={<CardListSkeleton cardCount={1} />}>
        {(feedback) => <FeedbackContent feedback={feedback} />}
      </QueryScrollContent>
    </Screen>
  );
}
