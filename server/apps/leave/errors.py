from apps.core.errors import ConflictError


class LeaveOverlapError(ConflictError):
    default_code = "leave_overlap"
    default_detail = "These dates overlap leave that you already have."


class LeaveNotPendingError(ConflictError):
    default_code = "leave_not_pending"
    default_detail = "This request is no longer pending."
