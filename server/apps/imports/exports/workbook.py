"""Writes XLSX responses."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime
from io import BytesIO
from typing import Any, NamedTuple

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from xlsxwriter import Workbook

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
XLSX_RESPONSES = {(200, XLSX_MEDIA_TYPE): OpenApiTypes.BINARY}
COLUMN_WIDTH = 20
# The text format keeps a cell such as "=see resume" text after it is edited, too.
NUMBER_FORMATS = {str: "@", date: "mmm d, yyyy", datetime: "mmm d, yyyy hh:mm"}


class Worksheet(NamedTuple):
    """A datetime in `rows` is written as the wall time of its own zone."""

    name: str
    headings: Sequence[str]
    rows: Iterable[Sequence[Any]]


def build_workbook_response(file_stem: str, worksheets: list[Worksheet]) -> HttpResponse:
    output = BytesIO()
    with Workbook(output, {"constant_memory": True, "remove_timezone": True}) as workbook:
        for worksheet in worksheets:
            write_worksheet(workbook, worksheet)
    headers = {"Content-Disposition": content_disposition_header(True, f"{file_stem}.xlsx")}
    return HttpResponse(output.getvalue(), content_type=XLSX_MEDIA_TYPE, headers=headers)


def write_worksheet(workbook: Workbook, worksheet: Worksheet) -> None:
    sheet = workbook.add_worksheet(worksheet.name)
    heading_format = workbook.add_format({"bold": True, "bottom": 1})
    formats_by_type = {
        value_type: workbook.add_format({"num_format": number_format})
        for value_type, number_format in NUMBER_FORMATS.items()
    }
    last_column_index = len(worksheet.headings) - 1
    sheet.set_column(0, last_column_index, COLUMN_WIDTH)
    sheet.freeze_panes(1, 0)
    for column_index, heading in enumerate(worksheet.headings):
        write_cell(sheet, (0, column_index), heading, heading_format)
    row_index = 0
    for row_index, values in enumerate(worksheet.rows, start=1):
        for column_index, value in enumerate(values):
            write_cell(sheet, (row_index, column_index), value, formats_by_type.get(type(value)))
    sheet.autofilter(0, 0, row_index, last_column_index)


def write_cell(sheet: Any, position: tuple[int, int], value: Any, cell_format: Any) -> None:
    """Write by type. XlsxWriter's own write() turns some strings into formulas and links."""
    match value:
        case None | "":
            pass
        case bool():
            sheet.write_string(*position, "Yes" if value else "No")
        case str() if value.startswith("<r>") and value.endswith("</r>"):
            # write_string copies such a string into the file as XML. Fragments are escaped.
            sheet.write_rich_string(*position, value[0], value[1], value[2:])
        case str():
            sheet.write_string(*position, value, cell_format)
        case date():
            sheet.write_datetime(*position, value, cell_format)
        case _:
            sheet.write_number(*position, value)
