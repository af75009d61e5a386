export function isParticipant(interview, userId) {
  return [interview.userId, interview.supportUserId].includes(userId);
}

export function canEditInterview(interview, user) {
  return user.role === "admin" || isParticipant(interview, user.id);
}

/** Returns the recruiter, or the support person when the recruiter is `sender`. */
export function getFeedbackRecipientId({ userId, supportUserId }, sender) {
  return userId === sender.id && supportUserId ? supportUserId : userId;
}
