import io
import zipfile

import openpyxl
import pytest

from pergola.imports.files.tables import read_table
from pergola.imports.limits import MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_WORKBOOK_MARKUP_BYTES
from tests.factories import read_json
from tests.imports.uploads import (
    build_csv,
    build_row,
    build_workbook,
    import_file,
    post_file,
    save_workbook,
)


async def get_refusal_code(client, content):
    return read_json(await post_file(client, content), 422)["fields"]["file"]


def build_long_file(row_count):
    return b"guest,arrival,departure\n" + b"Ana,2027-04-02,2027-04-05\n" * row_count


async def test_a_file_over_10_mb_is_refused(owner):
    assert await get_refusal_code(owner, b"a" * (MAX_FILE_BYTES + 1)) == "file_too_large"


def test_the_last_allowed_row_is_read():
    assert len(read_table(build_long_file(MAX_ROW_COUNT), timezone="UTC").rows) == MAX_ROW_COUNT


async def test_one_row_too_many_is_refused(owner):
    assert await get_refusal_code(owner, build_long_file(MAX_ROW_COUNT + 1)) == "too_many_rows"


async def test_too_many_nights_are_refused(owner):
    content = build_csv(*[build_row(departure="2028-04-01")] * 3000)

    assert await get_refusal_code(owner, content) == "too_many_nights"


async def test_a_workbook_whose_cells_expand_past_10_mb_is_refused(owner):
    content = build_workbook(Bookings=[["a" * 30_000]] * 400)

    assert await get_refusal_code(owner, content) == "file_too_large"


async def test_a_workbook_whose_markup_is_oversized_is_refused(owner):
    buffer = io.BytesIO(build_workbook(Bookings=[["guest"]]))
    with zipfile.ZipFile(buffer, "a", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", b" " * MAX_WORKBOOK_MARKUP_BYTES)

    assert await get_refusal_code(owner, buffer.getvalue()) == "file_too_large"


@pytest.mark.parametrize("coordinate", ["XFD1048576", "Z1048576", "XFD2"])
async def test_a_sheet_with_one_distant_cell_is_refused(owner, coordinate):
    workbook = openpyxl.Workbook()
    workbook.active["A1"] = "guest"
    workbook.active[coordinate] = "x"

    assert await get_refusal_code(owner, save_workbook(workbook)) == "sheet_too_large"


@pytest.mark.parametrize("content", [b"", b"\n,,\n"])
async def test_an_empty_file_is_refused(owner, content):
    assert await get_refusal_code(owner, content) == "empty_file"


@pytest.mark.parametrize(
    "content", [b"PK\x03\x04 truncated", b"\xd0\xcf\x11\xe0 truncated", bytes(range(256)) * 8]
)
async def test_a_damaged_or_binary_file_is_refused(owner, content):
    assert await get_refusal_code(owner, content) == "unreadable_file"


async def test_rows_that_await_one_answer_are_counted_but_not_all_listed(owner):
    content = build_csv(*(build_row(guest=f"Guest {number}") for number in range(150)))

    report = await import_file(owner, content)

    assert (report["refused_count"], len(report["errors"])) == (150, 100)
