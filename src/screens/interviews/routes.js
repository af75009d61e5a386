import { InterviewDetailScreen } from "./InterviewDetailScreen";
import { InterviewFormScreen } from "./InterviewFormScreen";
import { InterviewsScreen } from "./InterviewsScreen";

export const interviewsRoutes = [
  { name: "Interviews", component: InterviewsScreen },
  { name: "InterviewDetail", component: InterviewDetailScreen },
  { name: "InterviewForm", component: InterviewFormScreen },
];
