import asyncio
from itertools import product

import pytest

from pergola.bookings.models import BookingStatus
from tests.bookings.api_calls import (
    build_dates,
    create_cancelled,
    create_completed,
    create_in_house,
    get_revenue_by_day,
    read_conflict_id,
    read_error_code,
    read_field_errors,
    send_create,
    send_transition,
)
from tests.factories import create_booking, transition_booking

ALLOWED_TRANSITIONS = [
    ("pending", "confirmed"),
    ("pending", "cancelled"),
    ("confirmed", "in_house"),
    ("confirmed", "cancelled"),
    ("in_house", "completed"),
]
FORBIDDEN_TRANSITIONS = [
    pair for pair in product(BookingStatus, repeat=2) if pair not in ALLOWED_TRANSITIONS
]
FACTORIES_BY_STATUS = {
    "pending": lambda client, unit: create_booking(client, unit, status="pending"),
    "confirmed": create_booking,
    "in_house": create_in_house,
    "completed": create_completed,
    "cancelled": create_cancelled,
}


@pytest.mark.parametrize(("from_status", "to_status"), ALLOWED_TRANSITIONS)
async def test_allowed_transition_is_recorded(owner, unit, from_status, to_status):
    booking = await FACTORIES_BY_STATUS[from_status](owner, unit)

    changed = await transition_booking(owner, booking, to_status)

    event = changed["events"][-1]
    assert changed["status"] == to_status
    assert (event["from_status"], event["to_status"]) == (from_status, to_status)


@pytest.mark.parametrize(("from_status", "to_status"), FORBIDDEN_TRANSITIONS)
async def test_other_transition_is_refused(owner, unit, from_status, to_status):
    booking = await FACTORIES_BY_STATUS[from_status](owner, unit)

    assert read_error_code(await send_transition(owner, booking, to_status)) == "invalid_transition"


async def test_confirming_counts_the_revenue(owner, unit):
    booking = await create_booking(owner, unit, status="pending")

    await transition_booking(owner, booking, "confirmed")

    assert await get_revenue_by_day(owner) == dict.fromkeys([10, 11, 12], "300.00")


async def test_check_in_is_refused_before_its_date(owner, unit):
    booking = await create_booking(owner, unit, **build_dates(11, 13))

    response = await send_transition(owner, booking, "in_house")

    assert read_error_code(response) == "before_check_in_date"


async def test_check_in_names_the_guest_who_is_still_in_house(owner, unit):
    departing = await create_in_house(owner, unit, **build_dates(8, 10))
    arriving = await create_booking(owner, unit)

    response = await send_transition(owner, arriving, "in_house")

    assert read_error_code(response) == "unit_occupied"
    assert read_conflict_id(response) == departing["id"]


async def test_one_of_two_concurrent_check_ins_to_a_unit_succeeds(owner, unit):
    overdue = await create_booking(owner, unit, **build_dates(9, 10))
    arriving = await create_booking(owner, unit)

    responses = await asyncio.gather(
        send_transition(owner, overdue, "in_house"), send_transition(owner, arriving, "in_house")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("booked_days", "expected"),
    [((8, 13), "2027-03-10"), ((10, 13), "2027-03-11"), ((6, 8), "2027-03-08")],
    ids=["early", "on_the_arrival_day", "late"],
)
async def test_check_out_ends_the_stay_by_today_with_one_night_at_least(
    owner, unit, booked_days, expected
):
    booking = await create_completed(owner, unit, **build_dates(*booked_days))

    assert booking["check_out"] == expected


async def test_early_check_out_frees_the_later_nights(owner, unit):
    await create_completed(owner, unit, **build_dates(8, 13))

    assert (await send_create(owner, unit, **build_dates(10, 13))).status_code == 201


async def test_early_check_out_without_an_amount_keeps_the_total(owner, unit):
    await create_completed(owner, unit, **build_dates(8, 13))

    assert await get_revenue_by_day(owner) == {8: "450.00", 9: "450.00"}


async def test_check_out_takes_the_final_amount(owner, unit):
    booking = await create_in_house(owner, unit, **build_dates(8, 13))

    await transition_booking(owner, booking, "completed", room_revenue="360")

    assert await get_revenue_by_day(owner) == {8: "180.00", 9: "180.00"}


async def test_final_amount_has_the_currency_precision(owner, unit):
    booking = await create_in_house(owner, unit)

    response = await send_transition(owner, booking, "completed", room_revenue="1.001")

    assert read_field_errors(response) == {"room_revenue": "too_many_decimals"}


@pytest.mark.parametrize(
    ("field", "value"), [("room_revenue", "100"), ("cancellation_reason", "no_show")]
)
async def test_field_of_another_transition_is_refused(owner, unit, field, value):
    booking = await create_booking(owner, unit)

    response = await send_transition(owner, booking, "in_house", **{field: value})

    assert read_field_errors(response) == {field: "not_applicable"}


async def test_cancelling_records_the_date_and_reason(owner, unit):
    booking = await create_cancelled(owner, unit, **build_dates(20, 22))

    assert (booking["cancelled_on"], booking["cancellation_reason"]) == ("2027-03-10", "cancelled")


async def test_no_show_nights_are_free_and_earn_nothing(owner, unit):
    booking = await create_booking(owner, unit)

    await transition_booking(owner, booking, "cancelled", cancellation_reason="no_show")

    assert await get_revenue_by_day(owner) == {}
    assert (await send_create(owner, unit)).status_code == 201


async def test_no_show_is_refused_before_the_check_in_date(owner, unit):
    booking = await create_booking(owner, unit, **build_dates(11, 13))

    response = await send_transition(owner, booking, "cancelled", cancellation_reason="no_show")

    assert read_error_code(response) == "before_check_in_date"
