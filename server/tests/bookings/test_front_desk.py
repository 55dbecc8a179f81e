from datetime import UTC, datetime, timedelta

from tests.bookings.api_calls import (
    build_dates,
    create_cancelled,
    create_completed,
    create_in_house,
    get_front_desk,
    get_revenue_by_day,
    list_ids,
    send_transition,
)
from tests.factories import create_blocks, create_booking


def list_overdue_flags(bookings):
    return [(booking["id"], booking["overdue"]) for booking in bookings]


async def test_arrivals_are_overdue_then_due_then_pending(owner, unit, other_unit, villa_unit):
    pending = await create_booking(owner, unit, status="pending", **build_dates(8, 12))
    due = await create_booking(owner, other_unit, **build_dates(10, 12))
    overdue = await create_booking(owner, villa_unit, **build_dates(9, 12))

    arrivals = (await get_front_desk(owner))["arrivals"]

    assert list_overdue_flags(arrivals) == [
        (overdue["id"], True),
        (due["id"], False),
        (pending["id"], False),
    ]


async def test_guest_who_arrives_after_midnight_is_listed_and_checks_in(owner, unit, clock):
    booking = await create_booking(owner, unit, **build_dates(10, 11))

    clock.move_to(datetime(2027, 3, 11, 0, 40, tzinfo=UTC))

    assert list_ids((await get_front_desk(owner))["arrivals"]) == [booking["id"]]
    assert (await send_transition(owner, booking, "in_house")).status_code == 200


async def test_confirmed_stay_that_ended_leaves_the_list_but_stays_counted(owner, unit):
    await create_booking(owner, unit, **build_dates(8, 9))

    assert (await get_front_desk(owner))["arrivals"] == []
    assert await get_revenue_by_day(owner) == {8: "900.00"}


async def test_arrivals_of_tomorrow_become_arrivals_of_today(owner, unit, clock):
    booking = await create_booking(owner, unit, **build_dates(11, 13))
    before = await get_front_desk(owner)

    clock.shift(timedelta(days=1))

    after = await get_front_desk(owner)
    assert (before["arrivals"], list_ids(before["tomorrow_arrivals"])) == ([], [booking["id"]])
    assert (list_ids(after["arrivals"]), after["tomorrow_arrivals"]) == ([booking["id"]], [])


async def test_departures_are_overdue_then_due(owner, unit, other_unit, villa_unit):
    due = await create_in_house(owner, unit, **build_dates(7, 10))
    overdue = await create_in_house(owner, other_unit, **build_dates(8, 9))
    await create_in_house(owner, villa_unit, **build_dates(8, 11))

    departures = (await get_front_desk(owner))["departures"]

    assert list_overdue_flags(departures) == [(overdue["id"], True), (due["id"], False)]


async def test_departing_guest_is_in_house_but_not_counted_tonight(owner, unit):
    booking = await create_in_house(owner, unit, **build_dates(8, 10))

    assert list_ids((await get_front_desk(owner))["in_house"]) == [booking["id"]]
    assert list(await get_revenue_by_day(owner)) == [8, 9]


async def test_completed_and_cancelled_bookings_are_in_no_list(owner, unit):
    await create_completed(owner, unit, **build_dates(8, 10))
    await create_cancelled(owner, unit)

    front_desk = await get_front_desk(owner)

    assert front_desk["arrivals"] == front_desk["departures"] == front_desk["in_house"] == []


async def test_owner_stays_that_start_or_end_today_are_listed(owner, hotel, villa, unit):
    starting = await create_blocks(owner, villa, reason="owner_stay")
    ending = await create_blocks(
        owner, hotel, [unit], reason="owner_stay", start_date="2027-03-08", end_date="2027-03-10"
    )
    await create_blocks(owner, hotel, [unit], reason="maintenance")

    front_desk = await get_front_desk(owner)

    assert list_ids(front_desk["owner_arrivals"]) == list_ids(starting)
    assert list_ids(front_desk["owner_departures"]) == list_ids(ending)


async def test_scope_limits_the_lists_to_one_property(owner, hotel, unit, villa_unit):
    booking = await create_booking(owner, unit)
    await create_booking(owner, villa_unit)

    front_desk = await get_front_desk(owner, scope=hotel["id"])

    assert list_ids(front_desk["arrivals"]) == [booking["id"]]
