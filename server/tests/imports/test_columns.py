import pytest

from pergola.imports.files.headers import detect_columns
from tests.factories import read_json
from tests.imports.uploads import (
    build_csv,
    build_row,
    import_file,
    import_rows,
    list_errors,
    list_notices,
    post_file,
)


@pytest.mark.parametrize("header", ["CHECK-IN", "check_in", "CheckIn ", "Arrival (dd/mm/yyyy)"])
def test_a_header_is_matched_in_any_spelling(header):
    assert detect_columns([header]) == {"check_in": header}


@pytest.mark.parametrize("headers", [["Total tax"], ["Commission amount"], ["Total", "Total (2)"]])
def test_an_uncertain_amount_column_is_not_matched(headers):
    assert detect_columns(headers) == {}


def test_a_total_is_preferred_to_a_price():
    assert detect_columns(["Price", "Total"]) == {"room_revenue": "Total"}


async def test_a_missing_column_is_reported_with_sample_values(owner, unit):
    report = await import_rows(owner, build_row(guest=None, who="Marta Ruiz"))

    assert report["missing_columns"] == ["guest_name"]
    assert {"header": "who", "sample_values": ["Marta Ruiz"]} in report["columns"]


async def test_the_owner_corrects_a_column(owner, unit):
    report = await import_rows(owner, build_row(net="700"), column_mapping={"room_revenue": "net"})

    assert report["summary"]["room_revenue"] == "700.00"


async def test_the_owner_removes_a_column(owner, unit):
    report = await import_rows(owner, build_row(nights="?"), column_mapping={"night_count": None})

    assert report["imported_count"] == 1


async def test_a_correction_must_name_a_header(owner):
    response = await post_file(owner, build_csv(build_row()), column_mapping={"notes": "Memo"})

    assert read_json(response, 422)["fields"] == {"column_mapping": "unknown_header"}


@pytest.mark.parametrize(
    "line",
    [
        "April 2027,,,,,",
        "Total,,,,2,900",
        ",,,,2,900",
        "TOTAL:,Garden,2027-01-01,2027-02-01,2,900",
        "guest,room,arrival,departure,adults,total",
    ],
)
async def test_a_row_that_is_no_booking_is_ignored_with_a_notice(owner, unit, line):
    report = await import_file(owner, build_csv(build_row()) + line.encode())

    assert (report["row_count"], list_notices(report)) == (1, {"rows_ignored": [3]})


async def test_a_row_split_by_an_unquoted_comma_is_refused(owner, unit):
    content = build_csv(build_row()) + b"Tom Becker,Garden,2027-05-01,2027-05-04,2,1,200"

    assert list_errors(await import_file(owner, content)) == [(3, "row", "extra_cells")]


async def test_a_legacy_encoding_gets_a_notice(owner, unit):
    content = build_csv(build_row(guest="José Muñoz")).decode().encode("cp1252")

    assert "encoding_assumed" in list_notices(await import_file(owner, content))
