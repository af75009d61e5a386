export { FeedbackCard, FeedbackPreviewCard } from "./components/FeedbackCard";
export { FeedbackFormFields } from "./components/FeedbackFormFields";
export { SendFeedbackButton } from "./components/SendFeedbackButton";
export { TargetRow } from "./components/TargetRow";
export { useFeedback, useFeedbackList } from "./hooks/useFeedbackQueries";
export { useSendFeedback } from "./hooks/useSendFeedback";
