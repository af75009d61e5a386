export function isParticipant(interview, userId) {
  return [interview.userId, interview.supportUserId].includes(userId);
}

export function canEditInterview(interview, user) {
  return user.role === "admin" || isParticipant(interview, user.id);
}
