"""Finds a manifest's header, and names the cells below it."""

from typing import NamedTuple

from parcel_post.core.errors import InvalidInputError
from parcel_post.dispatch.manifests.columns import HEADINGS_BY_FIELD, find_field_name, get_heading
from parcel_post.dispatch.manifests.files import Table, read_tables

MAX_ROW_COUNT = 5000
MAX_TITLE_ROW_COUNT = 20
MIN_HEADER_FIELD_COUNT = 3


class ManifestRow(NamedTuple):
    number: int
    text_by_field: dict[str, str]


class Header(NamedTuple):
    row_number: int
    # One entry per column; None for a column that the import ignores.
    field_names: list[str | None]


def read_manifest_rows(*, file_name: str, content: bytes) -> list[ManifestRow]:
    candidates = [
        (table, header)
        for table in read_tables(file_name=file_name, content=content)
        if (header := _find_header(table))
    ]
    if not candidates:
        headings = ", ".join(map(get_heading, HEADINGS_BY_FIELD))
        raise InvalidInputError(f"No header row was found. It needs these columns: {headings}.")
    if len(candidates) > 1:
        raise InvalidInputError(
            "Several sheets hold parcels. Keep one, and import each separately."
        )

    [(table, header)] = candidates
    _check_header(header)
    rows = [
        _name_cells(row_number, cells, header)
        for row_number, cells in table.items()
        if row_number > header.row_number
    ]
    if not rows:
        raise InvalidInputError("The file has a header but no parcels.")
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidInputError(f"The file has {len(rows):,} rows. The limit is {MAX_ROW_COUNT:,}.")
    return rows


def _find_header(table: Table) -> Header | None:
    for row_number, cells in list(table.items())[: MAX_TITLE_ROW_COUNT + 1]:
        field_names = [find_field_name(cell) for cell in cells]
        if len(set(field_names) - {None}) >= MIN_HEADER_FIELD_COUNT:
            column_count = max(index for index, cell in enumerate(cells) if cell) + 1
            return Header(row_number, field_names[:column_count])
    return None


def _check_header(header: Header) -> None:
    for field_name in HEADINGS_BY_FIELD:
        column_count = header.field_names.count(field_name)
        if column_count != 1:
            problem = "is missing" if column_count == 0 else "appears more than once"
            raise InvalidInputError(
                f"Row {header.row_number}: the column “{get_heading(field_name)}” {problem}."
            )


def _name_cells(row_number: int, cells: list[str], header: Header) -> ManifestRow:
    if any(cells[len(header.field_names) :]):
        raise InvalidInputError(
            f"Row {row_number} has more cells than the header. "
            "Put quotes around any value that contains the separator."
        )
    text_by_field = dict.fromkeys(HEADINGS_BY_FIELD, "")
    for field_name, cell in zip(header.field_names, cells, strict=False):
        if field_name:
            text_by_field[field_name] = cell
    return ManifestRow(row_number, text_by_field)
