import { useNavigation } from "@react-navigation/native";

import { SectionHeader } from "../../components";
import { InterviewCard, useInterviewList } from "../../features/interviews";

export function SubmissionInterviews({ submissionId }) {
  const navigation = useNavigation();
  const { rows: interviews } = useInterviewList({ submissionId });
  if (interviews.length === 0) return null;
  return (
    <>
      <SectionHeader title="Interviews" />
      {interviews.map((interview) => (
        <InterviewCard
          key={interview.id}
          interview={interview}
          showCandidate={false}
          onPress={() => navigation.push("InterviewDetail", { interviewId: interview.id })}
        />
      ))}
    </>
  );
}
