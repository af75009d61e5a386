from apps.core.errors import ConflictError, RowNotFoundError


class CandidateUnavailableError(RowNotFoundError):
    default_detail = "This candidate is no longer available to you."

    def __init__(self) -> None:
        super().__init__(fields={"candidateId": [self.default_detail]})


class CandidateDeletedError(ConflictError):
    default_code = "candidate_deleted"
    default_detail = "This candidate was deleted, so the interview can't be reopened."
