"""Builds manifest files from lists of cells."""

import csv
import io

import openpyxl

CELL_BY_HEADING = {
    "Reference": "SW-1001",
    "Station": "Adeola Pharmacy",
    "Sender name": "René Bakare",
    "Sender phone": "08055550177",
    "Recipient name": "Chioma Eze",
    "Recipient phone": "08030000001",
    "Weight (kg)": "2.5",
    "Size": "M",
    "Declared value (NGN)": "1024.10",
    "Contents": "Shoes, two pairs",
}
HEADER = list(CELL_BY_HEADING)
ROW = list(CELL_BY_HEADING.values())


def build_row(changes):
    return list((CELL_BY_HEADING | changes).values())


def build_csv(*rows, encoding="utf-8", **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return {"file_name": "manifest.csv", "content": output.getvalue().encode(encoding)}


def build_xlsx(*rows, other_sheet_rows=()):
    workbook = openpyxl.Workbook()
    for sheet_rows in [other_sheet_rows, rows]:
        sheet = workbook.create_sheet()
        for row in sheet_rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return {"file_name": "manifest.xlsx", "content": output.getvalue()}
