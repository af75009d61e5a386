from rest_framework import serializers

from apps.core.serializers import ApiSerializer

MAX_FRAME_COUNT = 30
IDENTIFIER_PATTERN = r"^[A-Za-z0-9_.-]{1,60}$"
FRAME_PATTERN = r"^[A-Za-z0-9_.$<>?]{1,80}:[0-9]{1,9}:[0-9]{1,9}$"


class DiagnosticReportSerializer(ApiSerializer):
    """No field takes free text, because an error message can quote record data."""

    error_name = serializers.RegexField(IDENTIFIER_PATTERN)
    frames = serializers.ListField(
        child=serializers.RegexField(FRAME_PATTERN),
        max_length=MAX_FRAME_COUNT,
        help_text="Stack frames as function:line:column.",
    )
    is_fatal = serializers.BooleanField()
    screen_name = serializers.RegexField(IDENTIFIER_PATTERN, required=False)
    app_version = serializers.RegexField(IDENTIFIER_PATTERN)
    platform = serializers.RegexField(IDENTIFIER_PATTERN)
    os_version = serializers.RegexField(IDENTIFIER_PATTERN, required=False)
