"""Reads the cells of a CSV or XLSX file as text."""

import csv
import io
import zipfile
import zlib
from collections.abc import Iterator
from xml.etree.ElementTree import ParseError

import openpyxl

from parcel_post.core.errors import InvalidInputError

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_UNPACKED_XLSX_BYTES = 25 * 1024 * 1024
MAX_XLSX_COLUMN_COUNT = 60
CSV_DELIMITERS = ",;\t|"
# openpyxl passes on whatever its ZIP and XML parsers raise for a damaged file.
XLSX_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    EOFError,
    LookupError,
    OSError,
    ParseError,
    RuntimeError,
    TypeError,
    ValueError,
)

# The non-empty rows of a sheet, by their 1-based row number.
Table = dict[int, list[str]]


def read_tables(*, file_name: str, content: bytes) -> Iterator[Table]:
    """Yield each table that the file may hold: one per XLSX sheet, or one per CSV delimiter."""
    if len(content) > MAX_FILE_BYTES:
        raise InvalidInputError("The file is larger than 5 MB. Split it into smaller files.")
    if file_name.lower().endswith(".xlsx"):
        return _read_xlsx(content)
    return _read_csv(content)


def _read_csv(content: bytes) -> Iterator[Table]:
    try:
        text = content.decode("utf-8-sig")
        for delimiter in CSV_DELIMITERS:
            lines = io.StringIO(text, newline="")
            rows = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
            yield {
                row_number: [cell.strip() for cell in row]
                for row_number, row in enumerate(rows, start=1)
                if "".join(row).strip()
            }
    except (UnicodeDecodeError, csv.Error):
        raise InvalidInputError(
            "The file is not UTF-8 CSV text. Save it as “CSV UTF-8” or as XLSX."
        ) from None


def _read_xlsx(content: bytes) -> Iterator[Table]:
    try:
        members = zipfile.ZipFile(io.BytesIO(content)).infolist()
        if sum(member.file_size for member in members) > MAX_UNPACKED_XLSX_BYTES:
            raise InvalidInputError("The workbook is too large. Split it into smaller files.")
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        for sheet in workbook.worksheets:
            # Some programs store a wrong sheet size, which would hide the last rows.
            sheet.reset_dimensions()
            rows = sheet.iter_rows(max_col=MAX_XLSX_COLUMN_COUNT, values_only=True)
            yield {
                row_number: cells
                for row_number, row in enumerate(rows, start=1)
                if any(row) and any(cells := [_format_cell(value) for value in row])
            }
    except XLSX_ERRORS:
        raise InvalidInputError("The file is not a readable XLSX workbook.") from None


def _format_cell(value: object) -> str:
    if type(value) in (int, float):
        # Spreadsheets keep 15 significant digits; a longer number is already rounded.
        return f"{value:.15g}"
    return "" if value is None else " ".join(str(value).split())
