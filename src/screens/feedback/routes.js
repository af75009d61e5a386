import { FeedbackDetailScreen } from "./FeedbackDetailScreen";
import { FeedbackFormScreen } from "./FeedbackFormScreen";
import { FeedbackScreen } from "./FeedbackScreen";

export const feedbackRoutes = [
  { name: "Feedback", component: FeedbackScreen },
  { name: "FeedbackDetail", component: FeedbackDetailScreen },
  { name: "FeedbackForm", component: FeedbackFormScreen, roles: ["admin"] },
];
