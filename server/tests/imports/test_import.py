import asyncio

import pytest

from tests.factories import list_bookings, read_json
from tests.imports.uploads import (
    build_csv,
    build_row,
    get_only_booking,
    import_rows,
    list_errors,
    post_file,
)

pytestmark = pytest.mark.usefixtures("unit")


async def test_a_row_becomes_a_booking_with_its_values(owner, unit):
    row = build_row(children="1", phone="+34 612 345 678", email="Marta@example.com", notes="Cot")

    await import_rows(owner, row | {"booked on": "2026-12-01", "channel": "Direct"})

    expected_values = {
        "unit_id": unit["id"],
        "guest_name": "Marta Ruiz",
        "guest_phone": "+34612345678",
        "guest_email": "marta@example.com",
        "adults": 2,
        "children": 1,
        "check_in": "2027-04-02",
        "check_out": "2027-04-05",
        "room_revenue": "900.00",
        "status": "confirmed",
        "channel": "direct",
        "booked_on": "2026-12-01",
        "notes": "Cot",
    }
    booking = await get_only_booking(owner)
    assert {name: booking[name] for name in expected_values} == expected_values


async def test_the_history_starts_with_the_import(owner):
    await import_rows(owner, build_row())

    assert [event["type"] for event in (await get_only_booking(owner))["events"]] == ["import"]


async def test_an_imported_booking_is_found_by_its_channel_reference(owner):
    await import_rows(owner, build_row(reference="HMX42"))

    page = read_json(await owner.get("/bookings", params={"search_query": "hmx42"}))
    assert len(page["items"]) == 1


async def test_a_past_stay_counts_in_its_months(owner):
    await import_rows(owner, build_row(arrival="2026-01-30", departure="2026-02-03", total="400"))

    months = read_json(await owner.get("/revenue/monthly?year=2026"))["months"]
    assert [(m["room_revenue"], m["nights_sold"]) for m in months[:2]] == [("200.00", 2)] * 2


async def test_options_may_be_omitted(owner):
    response = await owner.post("/imports", files={"file": ("a.csv", build_csv(build_row()))})

    assert read_json(response)["imported_count"] == 1


async def test_a_dry_run_writes_nothing(owner):
    await import_rows(owner, build_row(), dry_run=True)

    assert await list_bookings(owner) == []


async def test_a_dry_run_reports_what_the_import_does(owner):
    rows = [build_row(), build_row(), build_row(guest="Tom Becker"), build_row(total="soon")]

    preview = await import_rows(owner, *rows, dry_run=True)

    assert await import_rows(owner, *rows) == preview | {"dry_run": False}


async def test_the_summary_leaves_pending_and_cancelled_rows_out_of_revenue(owner):
    report = await import_rows(
        owner,
        build_row(status="Confirmed"),
        build_row(status="Cancelled", guest="Tom Becker"),
        build_row(status="Pending", arrival="2027-05-01", departure="2027-05-03"),
    )

    assert report["summary"] == {
        "booking_count": 3,
        "pending_count": 1,
        "cancelled_count": 1,
        "first_check_in": "2027-04-02",
        "last_check_out": "2027-05-03",
        "nights_sold": 3,
        "room_revenue": "900.00",
    }


@pytest.mark.parametrize(
    ("cells", "field", "code"),
    [
        ({"guest": ""}, "guest_name", "missing"),
        ({"guest": "x" * 101}, "guest_name", "string_too_long"),
        ({"arrival": "30 Feb 2027"}, "check_in", "invalid_date"),
        ({"arrival": "1999-12-30"}, "check_in", "date_out_of_range"),
        ({"departure": ""}, "check_out", "missing"),
        ({"departure": "2027-04-02"}, "check_out", "not_after_check_in"),
        ({"departure": "2028-04-03"}, "check_out", "stay_too_long"),
        ({"nights": "4"}, "night_count", "night_count_mismatch"),
        ({"adults": "0"}, "adults", "greater_than_equal"),
        ({"adults": "two"}, "adults", "invalid_number"),
        ({"adults": "5"}, "adults", "over_capacity"),
        ({"total": "about 900"}, "room_revenue", "invalid_amount"),
        ({"total": "-900"}, "room_revenue", "negative_amount"),
        ({"total": "900.1234"}, "room_revenue", "too_many_decimals"),
        ({"rooms": "2"}, "room_count", "multiple_rooms"),
        ({"status": "Checked out"}, "status", "status_before_check_in"),
    ],
)
async def test_an_invalid_row_is_refused_with_its_cause(owner, cells, field, code):
    assert list_errors(await import_rows(owner, build_row(**cells))) == [(2, field, code)]


async def test_a_refused_row_does_not_stop_the_others(owner):
    await import_rows(owner, build_row(guest="Tom Becker", adults="0"), build_row())

    assert (await get_only_booking(owner))["guest_name"] == "Marta Ruiz"


async def test_a_refusal_quotes_the_cell(owner):
    [error] = (await import_rows(owner, build_row(total="about 900")))["errors"]

    assert (error["guest_name"], error["value"]) == ("Marta Ruiz", "about 900")


async def test_two_simultaneous_imports_of_one_file_add_it_once(owner):
    row = build_row(status="Cancelled")

    reports = await asyncio.gather(import_rows(owner, row), import_rows(owner, row))

    assert sorted(report["imported_count"] for report in reports) == [0, 1]


async def test_staff_cannot_import(accounts, owner, hotel):
    staff = await accounts.create_staff(owner, [hotel])

    assert (await post_file(staff, build_csv(build_row()))).status_code == 403


async def test_an_unknown_option_is_refused(owner):
    response = await post_file(owner, build_csv(build_row()), dryrun=True)

    assert read_json(response, 422)["fields"] == {"options": "extra_forbidden"}
