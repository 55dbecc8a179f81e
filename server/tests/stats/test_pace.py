import pytest

from tests.factories import create_property, create_unit, transition_booking
from tests.stats.reports import (
    clear_booked_on,
    create_stay,
    get_performance,
    pick_values,
    set_date,
)


@pytest.fixture
async def unit(owner, hotel, clock):
    """A unit added on 2026-01-01, which is where the clock is left."""
    set_date(clock, "2026-01-01")
    return await create_unit(owner, hotel)


async def get_pace(client, clock, today="2027-03-10"):
    set_date(clock, today)
    return (await get_performance(client))["pace"]


def list_previous_nights(pace):
    return [item["previous_year"] and item["previous_year"]["nights_sold"] for item in pace]


async def test_windows_begin_with_tonight(owner, unit, clock):
    await create_stay(owner, unit, "2027-03-01", "2027-07-01", "1220")

    pace = await get_pace(owner, clock)

    assert [pick_values(item, "day_count", "nights_sold", "room_revenue") for item in pace] == [
        (30, 30, "300.00"),
        (60, 60, "600.00"),
        (90, 90, "900.00"),
    ]


@pytest.mark.parametrize(
    ("currency", "amount"), [("EUR", "1000.45"), ("JPY", "100045"), ("KWD", "100.045")]
)
async def test_last_year_equals_what_pace_showed_then(accounts, clock, currency, amount):
    owner = await accounts.create_owner(currency=currency)
    set_date(clock, "2026-01-01")
    unit = await create_unit(owner, await create_property(owner))
    await create_stay(owner, unit, "2026-03-01", "2026-05-20", amount)
    await create_stay(owner, unit, "2026-06-05", "2026-06-12", amount)

    expected = await get_pace(owner, clock, "2026-03-10")
    pace = await get_pace(owner, clock)

    assert [item["previous_year"] for item in pace] == [
        {"room_revenue": item["room_revenue"], "nights_sold": item["nights_sold"]}
        for item in expected
    ]


@pytest.mark.parametrize(("booked_on", "expected"), [("2026-03-10", 2), ("2026-03-11", 0)])
async def test_last_year_counts_bookings_made_by_then(owner, unit, clock, booked_on, expected):
    set_date(clock, booked_on)
    await create_stay(owner, unit, "2026-03-20", "2026-03-22")

    assert list_previous_nights(await get_pace(owner, clock)) == [expected] * 3


@pytest.mark.parametrize(("cancelled_on", "expected"), [("2026-03-10", 0), ("2026-03-11", 2)])
async def test_last_year_counts_bookings_not_yet_cancelled(
    owner, unit, clock, cancelled_on, expected
):
    booking = await create_stay(owner, unit, "2026-03-20", "2026-03-22")
    set_date(clock, cancelled_on)
    await transition_booking(owner, booking, "cancelled")

    assert list_previous_nights(await get_pace(owner, clock)) == [expected] * 3


async def test_last_year_leaves_out_pending_bookings(owner, unit, clock):
    await create_stay(owner, unit, "2026-03-20", "2026-03-22", status="pending")

    assert list_previous_nights(await get_pace(owner, clock)) == [0, 0, 0]


async def test_booking_without_a_booking_date_makes_its_windows_null(owner, unit, clock, session):
    await clear_booked_on(session, await create_stay(owner, unit, "2026-04-20", "2026-04-22"))

    assert list_previous_nights(await get_pace(owner, clock)) == [0, None, None]


async def test_last_year_is_null_before_any_unit_was_in_service(owner, unit, clock):
    assert list_previous_nights(await get_pace(owner, clock, "2026-03-10")) == [None] * 3


async def test_change_is_relative_to_last_year(owner, unit, clock):
    await create_stay(owner, unit, "2026-03-20", "2026-03-22", "200")
    await create_stay(owner, unit, "2027-03-20", "2027-03-23", "150")

    pace = await get_pace(owner, clock)

    assert pace[0]["change"] == {"room_revenue": -0.25, "nights_sold": 0.5}
