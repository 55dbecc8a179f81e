import pytest

from pergola.imports.formats.statuses import parse_status
from tests.factories import create_booking, transition_booking
from tests.imports.uploads import (
    build_row,
    get_only_booking,
    import_rows,
    list_errors,
    list_notices,
)


@pytest.mark.parametrize(
    ("word", "expected_status"),
    [
        ("CONFIRMED.", "confirmed"),
        ("Arriving in 3 days", "confirmed"),
        ("cancelled_by_hotel", "cancelled"),
        ("Cancelación por parte del viajero", "cancelled"),
        ("Review guest - Expires soon", "completed"),
        ("No-show", "no_show"),
        ("Cancellation requested", None),
        ("Cancelled?", None),
        ("Not confirmed", None),
    ],
)
def test_only_a_certain_status_word_is_read(word, expected_status):
    assert parse_status(word) == expected_status


@pytest.mark.parametrize(
    ("word", "arrival", "departure", "expected_status"),
    [
        ("Confirmed", "2027-03-01", "2027-03-04", "completed"),
        ("Confirmed", "2027-03-08", "2027-03-10", "completed"),
        ("Confirmed", "2027-03-08", "2027-03-12", "confirmed"),
        ("Checked in", "2027-03-08", "2027-03-10", "in_house"),
        ("Checked in", "2027-03-01", "2027-03-04", "completed"),
        ("Pending", "2027-03-01", "2027-03-04", "pending"),
    ],
)
async def test_the_status_follows_the_dates(owner, unit, word, arrival, departure, expected_status):
    await import_rows(owner, build_row(status=word, arrival=arrival, departure=departure))

    assert (await get_only_booking(owner))["status"] == expected_status


async def test_a_unit_never_gets_a_second_in_house_guest(owner, unit):
    booking = await create_booking(owner, unit, check_in="2027-03-08", check_out="2027-03-10")
    await transition_booking(owner, booking, "in_house")

    row = build_row(status="Checked in", arrival="2027-03-10", departure="2027-03-12")
    report = await import_rows(owner, row)

    assert report["preview_rows"][0]["status"] == "confirmed"


async def test_a_cancelled_row_holds_no_nights(owner, unit):
    await import_rows(owner, build_row(status="Cancelled"))

    booking = await create_booking(owner, unit, check_in="2027-04-02", check_out="2027-04-05")

    assert booking["status"] == "confirmed"


async def test_a_no_show_is_cancelled_with_that_reason(owner, unit):
    await import_rows(owner, build_row(status="no_show"))

    assert (await get_only_booking(owner))["cancellation_reason"] == "no_show"


async def test_a_cancelled_row_needs_no_amount(owner, unit):
    report = await import_rows(owner, build_row(status="Cancelled", total=""))

    assert (report["imported_count"], report["questions"]) == (1, [])


async def test_a_cancellation_penalty_is_imported_as_zero(owner, unit):
    report = await import_rows(owner, build_row(status="Cancelled", total="-€ 50,00"))

    assert report["preview_rows"][0]["room_revenue"] == "0.00"
    assert list_notices(report) == {"cancelled_amount_zeroed": [2]}


@pytest.mark.parametrize("word", ["Maybe", ""])
async def test_an_unknown_status_is_asked_about(owner, unit, word):
    report = await import_rows(owner, build_row(status=word))

    assert report["unknown_statuses"] == [{"source_word": word, "row_count": 1}]
    assert report["imported_count"] == 0


async def test_the_owner_says_what_a_status_means(owner, unit):
    await import_rows(owner, build_row(status="MAYBE"), status_mapping={"Maybe": "pending"})

    assert (await get_only_booking(owner))["status"] == "pending"


async def test_the_owner_can_skip_a_status(owner, unit):
    report = await import_rows(owner, build_row(status="Lost"), status_mapping={"Lost": "skip"})

    assert (report["imported_count"], report["skipped_count"]) == (0, 1)


async def test_a_completed_row_cannot_hold_future_nights(owner, unit):
    row = build_row(status="Checked out", arrival="2027-03-08", departure="2027-03-12")

    assert list_errors(await import_rows(owner, row)) == [(2, "status", "status_before_check_out")]


async def test_a_cancellation_date_beside_another_status_is_refused(owner, unit):
    row = build_row(status="Paid", **{"cancellation date": "2027-03-01"})

    assert list_errors(await import_rows(owner, row)) == [(2, "cancelled_on", "status_mismatch")]
