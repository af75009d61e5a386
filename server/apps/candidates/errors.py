from apps.core.errors import ConflictError


class OpenInterviewsError(ConflictError):
    default_code = "open_interviews"
    default_detail = "This candidate has open interviews. Record an outcome or cancel them first."
