from datetime import date
from decimal import Decimal

import pytest

from parcel_post.core.errors import InvalidInputError
from parcel_post.dispatch.manifests.columns import find_field_name
from parcel_post.dispatch.manifests.rows import read_manifest_rows
from parcel_post.dispatch.manifests.validation import validate_manifest
from tests.dispatch.manifests import HEADER, ROW, build_csv, build_row, build_xlsx
from tests.factories import StationFactory

NUMERIC_CELLS = {"Recipient phone": 8030000001, "Weight (kg)": 2.5, "Declared value (NGN)": 1024.1}

EQUIVALENT_FILES = {
    "line feeds": build_csv(HEADER, ROW, lineterminator="\n"),
    "byte order mark and CRLF": build_csv(HEADER, ROW, encoding="utf-8-sig"),
    "semicolons": build_csv(HEADER, ROW, delimiter=";"),
    "tabs": build_csv(HEADER, ROW, delimiter="\t"),
    "header case": build_csv([heading.upper().replace(" ", "_") for heading in HEADER], ROW),
    "naira sign": build_csv([heading.replace("NGN", "₦") for heading in HEADER], ROW),
    "title and empty rows": build_csv(["Week 10"], [], HEADER, [""] * 10, ROW, []),
    "column order": build_csv(HEADER[::-1], ROW[::-1]),
    "extra column": build_csv(["Notes", *HEADER], ["Fragile", *ROW]),
    "padded cells": build_csv(HEADER, [f" {cell}\u00a0" for cell in ROW]),
    "xlsx numbers": build_xlsx(HEADER, build_row(NUMERIC_CELLS)),
    "xlsx cover sheet": build_xlsx(HEADER, ROW, other_sheet_rows=[["Week 10"]]),
    "xlsx line break": build_xlsx(HEADER, build_row({"Contents": "Shoes,\ntwo pairs"})),
}

REFUSED_FILE_BY_CAUSE = {
    "No header row": build_csv(ROW),
    "no parcels": build_csv(HEADER),
    "“Contents” is missing": build_csv(HEADER[:-1], ROW[:-1]),
    "“Declared value (NGN)” is missing": build_csv(
        [heading.replace("NGN", "$") for heading in HEADER], ROW
    ),
    "“Size” appears more than once": build_csv([*HEADER, "Size"], [*ROW, "L"]),
    "Row 2 has more cells": build_csv(HEADER, [*ROW, "red"]),
    "not UTF-8": build_csv(HEADER, ROW, encoding="cp1252"),
    "The limit is 5,000": build_csv(HEADER, *[ROW] * 5001),
    "larger than 5 MB": build_csv(["x" * 5 * 1024 * 1024]),
    "Several sheets": build_xlsx(HEADER, ROW, other_sheet_rows=[HEADER, ROW]),
    "not a readable XLSX": build_csv(HEADER, ROW) | {"file_name": "manifest.xlsx"},
}


@pytest.fixture
def validate_file(courier, station):
    return lambda file: validate_manifest(courier=courier, rows=read_manifest_rows(**file))


@pytest.mark.parametrize("variant_name", EQUIVALENT_FILES)
def test_file_variant_gives_same_parcel(validate_file, station, variant_name):
    assert validate_file(EQUIVALENT_FILES[variant_name]).items == [
        {
            "external_reference": "SW-1001",
            "station_id": station.pk,
            "sender_name": "René Bakare",
            "sender_phone": "08055550177",
            "recipient_name": "Chioma Eze",
            "recipient_phone": "08030000001",
            "weight_kg": Decimal("2.5"),
            "size_band": "M",
            "declared_value": 102410,
            "contents": "Shoes, two pairs",
        }
    ]


@pytest.mark.parametrize("cause", REFUSED_FILE_BY_CAUSE)
def test_refusal_of_file_names_cause(cause):
    with pytest.raises(InvalidInputError) as refusal:
        read_manifest_rows(**REFUSED_FILE_BY_CAUSE[cause])

    assert cause in refusal.value.message


def test_workbook_with_corrupt_compressed_data_is_refused():
    content = bytearray(build_xlsx(HEADER, ROW)["content"])
    member_name = b"xl/workbook.xml"
    content[content.index(member_name) + len(member_name)] = 0xFF

    with pytest.raises(InvalidInputError, match="not a readable XLSX"):
        read_manifest_rows(file_name="manifest.xlsx", content=content)


@pytest.mark.parametrize(
    ("heading", "text", "expected_value"),
    [
        ("Reference", "000123", "000123"),
        ("Recipient phone", "8030000001", "08030000001"),
        ("Recipient phone", "+234 803 000 0001", "08030000001"),
        ("Weight (kg)", "2,5 kg", Decimal("2.5")),
        ("Weight (kg)", "3.0E+01", 30),
        ("Size", "small", "S"),
        ("Declared value (NGN)", "₦3,000", 300000),
        ("Declared value (NGN)", "1500,50", 150050),
        ("Contents", "Shoes 👟", "Shoes 👟"),
    ],
)
def test_cell_is_read_as_people_write_it(validate_file, heading, text, expected_value):
    [item] = validate_file(build_csv(HEADER, build_row({heading: text}))).items

    assert item[find_field_name(heading)] == expected_value


@pytest.mark.parametrize(
    ("build_file", "heading", "value", "cause"),
    [
        (build_csv, "Recipient phone", "8.03E+09", "rounded"),
        (build_csv, "Recipient phone", "0912000000", "11 digits"),
        (build_csv, "Recipient name", "", "empty"),
        (build_csv, "Recipient name", "\x1b[32mChioma", "control character"),
        (build_csv, "Recipient name", "#REF!", "formula"),
        (build_csv, "Contents", "Shoes\nSW-1002,Adeola Pharmacy", "line break"),
        (build_csv, "Station", "Adeola", "No station"),
        (build_csv, "Weight (kg)", "30.001", "at most 30 kg"),
        (build_csv, "Declared value (NGN)", "1.234", "amount in naira"),
        (build_xlsx, "Contents", "#N/A", "formula"),
        (build_xlsx, "Reference", date(2026, 3, 2), "date"),
        (build_xlsx, "Reference", 1234567890123450, "rounded"),
    ],
)
def test_cell_error_names_row_column_and_cause(validate_file, build_file, heading, value, cause):
    [error] = validate_file(build_file(HEADER, [], build_row({heading: value}))).errors

    assert (error.row_number, error.heading) == (3, heading)
    assert cause in error.message


@pytest.mark.parametrize(
    ("last_row", "cause"), [(ROW, "Row 2 has the same reference"), (["Total", "1"], "a total")]
)
def test_row_that_is_not_another_parcel_gives_one_error(validate_file, last_row, cause):
    [error] = validate_file(build_csv(HEADER, ROW, last_row)).errors

    assert cause in error.message


def test_name_of_two_stations_is_refused(validate_file, station):
    StationFactory(name=station.name.upper())

    [error] = validate_file(build_csv(HEADER, ROW)).errors

    assert "Use the station’s id" in error.message


def test_inactive_station_is_refused(validate_file):
    row = build_row({"Station": StationFactory(active=False).pk})

    [error] = validate_file(build_csv(HEADER, row)).errors

    assert "not taking parcels" in error.message
