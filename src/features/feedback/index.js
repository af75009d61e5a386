export { FeedbackCard, FeedbackPreviewCard } from "./components/FeedbackCard";
export { FeedbackFilters } from "./components/FeedbackFilters";
export { FeedbackFormFields } from "./components/FeedbackFormFields";
export { SendFeedbackButton, SendPersonFeedbackButton } from "./components/SendFeedbackButton";
export { TargetRow } from "./components/TargetRow";
export { useFeedback, useFeedbackList } from "./hooks/useFeedbackQueries";
export { useSendFeedback } from "./hooks/useSendFeedback";
