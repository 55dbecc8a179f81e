from datetime import date, datetime

import openpyxl
import pytest

from pergola.errors import FieldError
from pergola.imports.files.tables import read_table
from tests.imports.uploads import build_workbook, save_workbook

HEADERS = ["Guest", "Arrival", "Departure", "Total"]
CELLS = ["José Muñoz", "2027-04-02", "2027-04-05", "1.234,56 €"]
TEXT = 'Guest,Arrival,Departure,Total\nJosé Muñoz,2027-04-02,2027-04-05,"1.234,56 €"\n'


def read_cells(content, timezone="UTC"):
    table = read_table(content, timezone=timezone)
    return [table.headers, *(row.cells for row in table.rows)]


def list_row_numbers(content):
    return [row.number for row in read_table(content, timezone="UTC").rows]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "cp1252"])
def test_the_encoding_does_not_matter(encoding):
    assert read_cells(TEXT.encode(encoding)) == [HEADERS, CELLS]


@pytest.mark.parametrize(
    ("timezone", "encoding", "name"),
    [
        ("Europe/Warsaw", "cp1250", "Łukasz Wójcik"),
        ("Europe/Kyiv", "cp1251", "Іван Петренко"),
        ("Europe/Athens", "cp1253", "Μαρία Νικολάου"),
        ("Europe/Istanbul", "cp1254", "Ayşe Çağlar"),
        ("Asia/Tokyo", "cp932", "山田太郎"),
        ("Asia/Bangkok", "cp874", "สมชาย ใจดี"),
    ],
)
def test_a_file_in_the_local_code_page_keeps_its_names(timezone, encoding, name):
    content = f"Guest,Arrival,Departure,Total\n{name},2027-04-02,2027-04-05,900\n".encode(encoding)

    assert read_cells(content, timezone)[1][0] == name


@pytest.mark.parametrize("name", ["褂喝巩流" * 4, "Анна Смирнова", "Sam 👩\u200d💻 ✅"])
def test_utf_8_is_read_in_any_script(name):
    assert read_cells(TEXT.replace("José Muñoz", name).encode())[1][0] == name


@pytest.mark.parametrize("separator", [";", "\t", "|", "; "])
def test_the_separator_does_not_matter(separator):
    text = f"{separator.join(HEADERS)}\n{separator.join(CELLS)}"

    assert read_cells(text.encode()) == [HEADERS, CELLS]


@pytest.mark.parametrize("line_end", ["\r\n", "\r"])
def test_the_line_end_does_not_matter(line_end):
    assert read_cells(TEXT.replace("\n", line_end).encode()) == [HEADERS, CELLS]


def test_title_rows_and_empty_rows_count_in_row_numbers():
    assert list_row_numbers(f"Guest list; 2027\n\n{TEXT},,,\nTom,,,1".encode()) == [4, 6]


def test_a_cell_of_two_lines_is_one_row():
    assert list_row_numbers(f'{TEXT}"Tom\nBecker",,,1\nAna,,,2'.encode()) == [2, 3, 4]


def test_excels_separator_line_is_no_row():
    assert list_row_numbers(f"sep=,\n{TEXT}".encode()) == [2]


def test_a_table_without_headers_keeps_its_first_row():
    assert read_cells(";".join(CELLS).encode()) == [["#1", "#2", "#3", "#4"], CELLS]


def test_repeated_headers_are_numbered():
    assert read_cells(b"Guest,Total,Total")[0] == ["Guest", "Total", "Total (2)"]


def test_an_unclosed_quote_is_refused_with_its_row():
    with pytest.raises(FieldError, match="row 3"):
        read_table(f'{TEXT}"Tom,,,1\nAna,,,2\n'.encode(), timezone="UTC")


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (date(2027, 4, 2), "2027-04-02"),
        (datetime.fromisoformat("2027-04-02T15:30"), "2027-04-02T15:30:00"),
        (447400123456, "447400123456"),
        (0.1 + 0.2, "0.3"),
        (125.125, "125.1250"),
        ("#DIV/0!", "#DIV/0!"),
    ],
)
def test_a_typed_cell_gets_a_spelling_with_one_meaning(value, expected_text):
    assert read_cells(build_workbook(Bookings=[HEADERS, [value]]))[1][0] == expected_text


def test_a_table_away_from_the_corner_keeps_its_row_numbers():
    rows = [[], [], [None, *HEADERS], [None, *CELLS]]

    assert list_row_numbers(build_workbook(Bookings=rows)) == [4]


def test_the_sheet_with_booking_headers_is_chosen():
    content = build_workbook(Prices=[["Season", "Rate"]], Empty=[], Bookings=[HEADERS, CELLS])

    assert read_table(content, timezone="UTC").sheet_name == "Bookings"


def test_the_owner_can_choose_another_sheet():
    content = build_workbook(Current=[HEADERS, CELLS], Previous=[HEADERS, CELLS, CELLS])

    assert len(read_table(content, timezone="UTC", sheet_name="Previous").rows) == 2


def test_a_hidden_sheet_is_not_offered():
    workbook = openpyxl.Workbook()
    workbook.active.append(HEADERS)
    hidden_sheet = workbook.create_sheet("Lookup")
    hidden_sheet.append(HEADERS)
    hidden_sheet.sheet_state = "hidden"

    assert read_table(save_workbook(workbook), timezone="UTC").sheet_names == ["Sheet"]
