"""Turns manifest rows into inbound parcel fields, or into errors by row and column."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import NamedTuple

from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework.exceptions import ValidationError

from parcel_post.core.exception_handler import get_first_message
from parcel_post.core.money import parse_amount
from parcel_post.core.text import split_words
from parcel_post.dispatch.errors import ReferenceConflictError
from parcel_post.dispatch.inbound import InboundFields, find_refusal, find_registered_parcels
from parcel_post.dispatch.manifests.columns import get_heading
from parcel_post.dispatch.manifests.rows import ManifestRow
from parcel_post.dispatch.models import Courier
from parcel_post.dispatch.serializers import NewInboundParcelSerializer
from parcel_post.parcels.models import SizeBand
from parcel_post.stations.models import Station

SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
# Text that a text column would accept, although it is not what the courier wrote.
MESSAGE_BY_CORRUPTION_PATTERN = {
    re.compile(r"[\r\n]"): "This cell has a line break. Remove it, or close its quotes.",
    re.compile(r"[\x00-\x08\x0e-\x1f]"): "This cell has a control character. Type it again.",
    re.compile(r"^#(N/A|NAME\?|[A-Z/0]+!)$"): "A formula failed in this cell. Type the value.",
    re.compile(r"^\d{4}-\d\d-\d\d 00:00:00$"): "This became a date. Format the column as text.",
}


class CellError(NamedTuple):
    row_number: int
    heading: str
    text: str
    message: str


@dataclass
class ManifestReport:
    items: list[InboundFields] = field(default_factory=list)
    errors: list[CellError] = field(default_factory=list)
    existing_count: int = 0

    @property
    def new_count(self) -> int:
        return len(self.items) - self.existing_count

    def add_error(self, row: ManifestRow, field_name: str, message: str) -> None:
        text = row.text_by_field[field_name]
        self.errors.append(CellError(row.number, get_heading(field_name), text, message))


class CellParser:
    """Converts a cell from the way people write it to the platform API's form, and validates it."""

    def __init__(self, stations: Sequence[Station]) -> None:
        self.fields = NewInboundParcelSerializer().fields
        self.stations_by_words: dict[tuple[str, ...], list[Station]] = defaultdict(list)
        for station in stations:
            for identifier in (station.name, str(station.pk)):
                self.stations_by_words[tuple(split_words(identifier))].append(station)

    def parse_cell(self, field_name: str, text: str) -> object:
        if not text:
            raise ValidationError("This cell is empty.")
        for pattern, message in MESSAGE_BY_CORRUPTION_PATTERN.items():
            if pattern.search(text):
                raise ValidationError(message)
        if field_name != "weight_kg" and SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
            raise ValidationError("A spreadsheet rounded this number. Format the column as text.")
        return self.fields[field_name].run_validation(self._convert_text(field_name, text))

    def _convert_text(self, field_name: str, text: str) -> object:
        match field_name:
            case "station_id":
                return self._find_station(text).pk
            case "declared_value":
                return parse_amount(text)
            case "weight_kg":
                return text.lower().removesuffix("kg").replace(",", ".")
            case "size_band":
                return SizeBand.__members__.get(text.upper(), text.upper())
        return " ".join(text.split())

    def _find_station(self, text: str) -> Station:
        stations = self.stations_by_words[tuple(split_words(text))]
        if not stations:
            raise ValidationError("No station has this name or id.")
        if len(stations) > 1:
            raise ValidationError("Several stations have this name. Use the station’s id.")
        return stations[0]


def validate_manifest(*, courier: Courier, rows: Sequence[ManifestRow]) -> ManifestReport:
    stations = Station.objects.only("name", "active").in_bulk()
    parser = CellParser(list(stations.values()))
    report = ManifestReport()
    valid_rows = [(row, item) for row in rows if (item := _parse_row(row, parser, report))]
    report.items = [item for _, item in valid_rows]
    existing = find_registered_parcels(courier=courier, items=report.items)
    report.existing_count = len(existing)

    first_row_by_reference: dict[str, int] = {}
    for row, item in valid_rows:
        first_row = first_row_by_reference.setdefault(item["external_reference"], row.number)
        if first_row != row.number:
            report.add_error(row, "external_reference", f"Row {first_row} has the same reference.")
        elif refusal := find_refusal(item=item, stations=stations, existing=existing):
            is_conflict = isinstance(refusal, ReferenceConflictError)
            field_name = "external_reference" if is_conflict else "station_id"
            report.add_error(row, field_name, refusal.message)
    report.errors.sort(key=lambda error: error.row_number)
    return report


def _parse_row(
    row: ManifestRow, parser: CellParser, report: ManifestReport
) -> InboundFields | None:
    if sum(map(bool, row.text_by_field.values())) <= len(row.text_by_field) / 2:
        message = "Most of this row is empty. Complete it, or remove it if it is a total or a note."
        report.add_error(row, "external_reference", message)
        return None
    item: InboundFields = {}
    for field_name, text in row.text_by_field.items():
        try:
            item[field_name] = parser.parse_cell(field_name, text)
        except (ValidationError, DjangoValidationError) as error:
            report.add_error(row, field_name, get_first_message(error))
    return item if len(item) == len(row.text_by_field) else None
