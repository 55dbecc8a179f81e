"""Builds files, with valid defaults for the cells that a test omits, and uploads them."""

import csv
import io
import json

import openpyxl

from tests.factories import list_bookings, read_json


def build_row(**cells):
    return {
        "guest": "Marta Ruiz",
        "room": "Garden",
        "arrival": "2027-04-02",
        "departure": "2027-04-05",
        "adults": "2",
        "total": "900",
        **cells,
    }


def build_csv(*rows):
    """Write `rows` under the first row's keys. A key whose value is None is no column."""
    headers = [header for header, value in rows[0].items() if value is not None]
    buffer = io.StringIO()
    writer = csv.DictWriter(buffer, headers, extrasaction="ignore")
    writer.writeheader()
    writer.writerows(rows)
    return buffer.getvalue().encode()


def build_workbook(**rows_by_sheet_name):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return save_workbook(workbook)


def save_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


async def post_file(client, content, **options):
    files = {"file": ("bookings", content)}
    return await client.post("/imports", files=files, data={"options": json.dumps(options)})


async def import_file(client, content, **options):
    return read_json(await post_file(client, content, **options))


async def import_rows(client, *rows, **options):
    return await import_file(client, build_csv(*rows), **options)


async def get_only_booking(client):
    [booking] = await list_bookings(client)
    return read_json(await client.get(f"/bookings/{booking['id']}"))


def list_errors(report):
    return [(error["row_number"], error["field"], error["code"]) for error in report["errors"]]


def list_notices(report):
    return {notice["code"]: notice["row_numbers"] for notice in report["notices"]}
