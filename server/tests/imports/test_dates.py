from datetime import date

import pytest

from pergola.imports.formats.dates import parse_date
from tests.imports.uploads import build_row, import_rows, list_errors, list_notices


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-04",
        "2027/3/4",
        "20270304",
        "2027-03-04T23:30:00-08:00",
        "2027-03-04 15:00",
        "4 Mar 2027",
        "04-Mar-27",
        "March 4th, 2027",
        "Thu, 4 March 2027",
        "4 de marzo de 2027",
        "4. März 2027",
        "2027年3月4日",
        "46450",
        "46450.625",
    ],
)
def test_a_spelling_with_one_meaning_is_read(text):
    assert parse_date(text) == (date(2027, 3, 4), date(2027, 3, 4))


@pytest.mark.parametrize("text", ["04/03/2027", "4.3.27", "4-3-2027 3:00 PM"])
def test_a_numeric_date_has_both_readings(text):
    assert parse_date(text) == (date(2027, 3, 4), date(2027, 4, 3))


@pytest.mark.parametrize(
    "text",
    ["4 Mar", "04/03", "10-14 Mar", "10-14 Mar 2027", "Mar 10-14", "31/31/2027", "soon", "7"],
)
def test_a_text_that_is_not_one_full_date_is_not_read(text):
    assert parse_date(text) == (None, None)


def build_ambiguous_row(**cells):
    return build_row(arrival="04/05/2027", departure="04/07/2027", **cells)


async def test_dates_that_fit_both_orders_are_asked_about(owner, unit):
    report = await import_rows(owner, build_ambiguous_row())

    assert report["imported_count"] == 0
    assert report["questions"] == [
        {
            "code": "date_order",
            "row_count": 1,
            "row_number": 2,
            "value": "04/05/2027",
            "readings": {"dmy": "2027-05-04", "mdy": "2027-04-05"},
        }
    ]


async def test_the_owner_settles_the_order(owner, unit):
    report = await import_rows(owner, build_ambiguous_row(), date_order="dmy")

    assert report["preview_rows"][0]["check_in"] == "2027-05-04"


async def test_the_nights_column_settles_the_order(owner, unit):
    report = await import_rows(owner, build_ambiguous_row(nights="2"))

    assert report["preview_rows"][0]["check_in"] == "2027-04-05"


async def test_a_day_above_twelve_in_another_row_settles_the_order(owner, unit):
    other_row = build_row(arrival="08/20/2027", departure="08/22/2027")

    report = await import_rows(owner, build_ambiguous_row(), other_row)

    assert report["preview_rows"][0]["check_in"] == "2027-04-05"


async def test_rows_that_prove_opposite_orders_are_asked_about(owner, unit):
    report = await import_rows(
        owner,
        build_row(arrival="08/20/2027", departure="08/22/2027"),
        build_row(arrival="20/09/2027", departure="22/09/2027"),
    )

    assert [question["code"] for question in report["questions"]] == ["date_order"]


async def test_dates_that_a_spreadsheet_may_have_swapped_get_a_notice(owner, unit):
    converted_row = build_row(arrival="2027-04-05", departure="2027-06-05")
    text_row = build_row(arrival="20/09/2027", departure="22/09/2027")

    report = await import_rows(owner, converted_row, text_row)

    assert list_notices(report) == {"date_may_be_swapped": [2]}


async def test_the_nights_give_the_departure_when_the_file_has_none(owner, unit):
    report = await import_rows(owner, build_row(departure=None, nights="2"))

    assert report["preview_rows"][0]["check_out"] == "2027-04-04"


async def test_dates_that_may_start_with_a_short_year_are_refused(owner, unit):
    row = build_row(arrival="27/04/14", departure="27/04/15")

    assert list_errors(await import_rows(owner, row)) == [(2, "check_in", "ambiguous_year")]


async def test_late_days_of_a_month_are_not_taken_for_years(owner, unit):
    report = await import_rows(owner, build_row(arrival="26/04/27", departure="28/04/27"))

    assert report["imported_count"] == 1
