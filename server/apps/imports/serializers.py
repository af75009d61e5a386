from typing import Any

from rest_framework import serializers

from apps.core.fields import UploadField
from apps.core.serializers import ApiModelSerializer, ApiSerializer
from apps.imports.limits import MAX_ANSWER_COUNT, MAX_ANSWER_LENGTH, MAX_COLUMN_COUNT
from apps.imports.models import DateOrder, ImportJob, ImportKind
from apps.imports.services.progress import get_progress


class ImportUploadSerializer(ApiSerializer):
    kind = serializers.ChoiceField(ImportKind.choices)
    file = UploadField(allow_empty_file=True, max_length=255)


class ImportChoiceSerializer(ApiSerializer):
    value = serializers.CharField()
    label: Any = serializers.CharField()


class ImportAnswerSerializer(ApiSerializer):
    """Reads `replacement` wherever the column of `field` holds `value`. `label` is for display."""

    field = serializers.CharField(max_length=40)
    value = serializers.CharField(allow_blank=True, max_length=MAX_ANSWER_LENGTH)
    replacement = serializers.CharField(allow_blank=True, max_length=MAX_ANSWER_LENGTH)
    label: Any = serializers.CharField(required=False, max_length=MAX_ANSWER_LENGTH)


class ImportSheetSerializer(ApiSerializer):
    index = serializers.IntegerField()
    name = serializers.CharField()
    row_count = serializers.IntegerField()
    refusal_message = serializers.CharField()


class ImportColumnSerializer(ApiSerializer):
    heading = serializers.CharField()
    example = serializers.CharField()
    field = serializers.CharField(allow_null=True)


class ImportTargetFieldSerializer(ApiSerializer):
    name = serializers.CharField()
    label: Any = serializers.CharField()
    is_required = serializers.BooleanField()
    choices = ImportChoiceSerializer(many=True)


class ImportIssueSerializer(ApiSerializer):
    """One refused value, with the first of the rows that hold it."""

    field = serializers.CharField(allow_null=True)
    column = serializers.CharField(allow_null=True)
    value = serializers.CharField()
    message = serializers.CharField()
    hint = serializers.CharField()
    choices = ImportChoiceSerializer(many=True)
    can_answer = serializers.BooleanField()
    row_numbers = serializers.ListField(child=serializers.IntegerField())
    row_count = serializers.IntegerField()


class ImportRowSerializer(ApiSerializer):
    row_number = serializers.IntegerField()
    title = serializers.CharField()
    details = serializers.ListField(child=serializers.CharField())
    original_row_number = serializers.IntegerField(allow_null=True)


class ImportPreviewSerializer(ApiSerializer):
    """`issues`, `readyRows` and `duplicateRows` hold the first 100 of each."""

    sheets = ImportSheetSerializer(many=True)
    heading_row_number = serializers.IntegerField()
    sensitive_headings = serializers.ListField(child=serializers.CharField())
    columns = ImportColumnSerializer(many=True)
    target_fields = ImportTargetFieldSerializer(many=True)
    ambiguous_date = serializers.CharField(
        allow_null=True, help_text="A date of the file that cannot be read without `dateOrder`."
    )
    issues = ImportIssueSerializer(many=True)
    ready_rows = ImportRowSerializer(many=True)
    duplicate_rows = ImportRowSerializer(many=True)


class ImportSummarySerializer(ApiModelSerializer[ImportJob]):
    user_name = serializers.CharField(source="user.full_name", read_only=True)

    class Meta:
        model = ImportJob
        fields = [
            "id",
            "kind",
            "file_name",
            "user_name",
            "status",
            "failure_message",
            "valid_row_count",
            "duplicate_row_count",
            "error_row_count",
            "removed_row_count",
            "created_at",
            "committed_at",
        ]
        read_only_fields = fields


class ImportSerializer(ImportSummarySerializer):
    progress = serializers.SerializerMethodField()
    answers = ImportAnswerSerializer(many=True, read_only=True)
    preview = ImportPreviewSerializer(allow_null=True, read_only=True)
    has_refused_rows = serializers.BooleanField(read_only=True)

    class Meta(ImportSummarySerializer.Meta):
        fields = [
            *ImportSummarySerializer.Meta.fields,
            "progress",
            "sheet_index",
            "date_order",
            "answers",
            "preview",
            "has_refused_rows",
        ]
        read_only_fields = fields

    def get_progress(self, job: ImportJob) -> float:
        return get_progress(job)


class ImportOptionsSerializer(ApiSerializer):
    sheet_index = serializers.IntegerField(required=False, min_value=0)
    mapping = serializers.ListField(
        child=serializers.CharField(allow_null=True),
        required=False,
        max_length=MAX_COLUMN_COUNT,
        help_text="A field name, or null, for each column.",
    )
    date_order = serializers.ChoiceField(DateOrder.choices, required=False)
    answers = serializers.ListField(
        child=ImportAnswerSerializer(), required=False, max_length=MAX_ANSWER_COUNT
    )

    def validate(self, options: dict[str, Any]) -> dict[str, Any]:
        job = self.context["job"]
        sheets = job.sheets.defer("rows")
        sheet = sheets.filter(index=options.get("sheet_index", job.sheet_index)).first()
        if sheet is None or sheet.refusal_message:
            message = sheet.refusal_message if sheet else "Choose one of the file's sheets."
            raise serializers.ValidationError({"sheetIndex": message})
        if "mapping" in options and len(options["mapping"]) != len(sheet.headings):
            raise serializers.ValidationError({"mapping": "Give one entry for each column."})
        return options

    def validate_mapping(self, mapping: list[str | None]) -> list[str | None]:
        known_names = {field["name"] for field in self.context["job"].preview["target_fields"]}
        names = [name for name in mapping if name]
        if not known_names.issuperset(names):
            raise serializers.ValidationError("Choose fields from the list.")
        if len(set(names)) < len(names):
            raise serializers.ValidationError("Match each field to one column only.")
        return mapping
