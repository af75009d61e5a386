from apps.core.errors import ApiError, ConflictError


class NoOfficeError(ApiError):
    default_code = "no_office"
    default_detail = "You don't have an office yet. Ask your admin to add you to one."


class LowAccuracyError(ApiError):
    default_code = "low_accuracy"
    default_detail = "Move to open sky and retry"


class MockedLocationError(ApiError):
    default_code = "mocked_location"
    default_detail = "Your phone is reporting a simulated location."


class OutsideRadiusError(ApiError):
    default_code = "outside_radius"
    default_detail = "You're too far from the office."


class AlreadyCheckedInError(ConflictError):
    default_code = "already_checked_in"
    default_detail = "You've already checked in today"


class NotCheckedInError(ConflictError):
    default_code = "not_checked_in"
    default_detail = "You haven't checked in today"


class CorrectionPendingError(ConflictError):
    default_code = "correction_pending"
    default_detail = "You already have a correction waiting for this day."


class CorrectionNotPendingError(ConflictError):
    default_code = "correction_not_pending"
    default_detail = "This request is no longer pending."


class CorrectionOutdatedError(ConflictError):
    default_code = "correction_outdated"
    default_detail = "This day has changed, and the check-out would now come before the check-in."


class OfficeInUseError(ConflictError):
    default_code = "office_in_use"
    default_detail = (
        "People still check in at this office. Move them to another one in Users first."
    )
