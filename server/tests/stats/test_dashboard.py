from datetime import UTC, datetime

import pytest

from pergola.stats import dashboard
from tests.factories import (
    create_blocks,
    create_booking,
    create_property,
    create_unit,
    transition_booking,
)
from tests.stats.reports import create_stay, get_day, get_stats, pick_values


async def test_property_without_bookings_has_zero_occupancy_and_revenue(owner, unit, other_unit):
    assert (await get_stats(owner))["tonight"] == {
        "room_revenue": "0.00",
        "nights_sold": 0,
        "units_available": 2,
        "occupancy": 0,
        "adr": None,
        "revpar": "0.00",
    }


async def test_ratios_are_null_without_available_units(owner):
    tonight = (await get_stats(owner))["tonight"]

    assert pick_values(tonight, "occupancy", "adr", "revpar") == (None, None, None)


async def test_tonight_accrues_one_night_of_a_stay(owner, unit, other_unit):
    await create_booking(owner, unit)

    assert (await get_stats(owner))["tonight"] == {
        "room_revenue": "300.00",
        "nights_sold": 1,
        "units_available": 2,
        "occupancy": 0.5,
        "adr": "300.00",
        "revpar": "150.00",
    }


async def test_blocked_unit_is_not_available(owner, hotel, unit, other_unit):
    await create_booking(owner, unit)
    await create_blocks(owner, hotel, [other_unit])

    assert (await get_stats(owner))["tonight"]["occupancy"] == 1


async def test_tonight_includes_in_house_guests(owner, unit):
    await transition_booking(owner, await create_booking(owner, unit), "in_house")

    assert (await get_stats(owner))["tonight"]["room_revenue"] == "300.00"


async def test_check_out_on_arrival_day_is_in_history_but_not_accrued_tonight(owner, unit):
    booking = await create_stay(owner, unit, "2027-03-10", "2027-03-11", "120")
    await transition_booking(owner, booking, "in_house")
    await transition_booking(owner, booking, "completed")

    assert (await get_stats(owner))["tonight"]["room_revenue"] == "0.00"
    assert (await get_day(owner, "2027-03-10"))["room_revenue"] == "120.00"


async def test_pending_booking_counts_only_once_confirmed(owner, unit):
    booking = await create_booking(owner, unit, status="pending")
    before = (await get_stats(owner))["period"]
    await transition_booking(owner, booking, "confirmed")
    after = (await get_stats(owner))["period"]

    assert pick_values(before, "gbv", "room_revenue", "nights_sold") == ("0.00", "0.00", 0)
    assert pick_values(after, "gbv", "room_revenue", "nights_sold") == ("900.00", "900.00", 3)


async def test_cancelled_booking_does_not_count(owner, unit):
    await transition_booking(owner, await create_booking(owner, unit), "cancelled")

    period = (await get_stats(owner))["period"]

    assert pick_values(period, "gbv", "room_revenue", "nights_sold") == ("0.00", "0.00", 0)


async def test_scope_all_sums_the_properties(owner, hotel, unit):
    await create_booking(owner, unit)
    villa_unit = await create_unit(owner, await create_property(owner))
    await create_stay(owner, villa_unit, "2027-03-20", "2027-03-22")

    assert (await get_stats(owner, scope=hotel["id"]))["period"]["nights_sold"] == 3
    assert (await get_stats(owner, scope="all"))["period"]["nights_sold"] == 5


@pytest.mark.parametrize(
    ("period", "expected"),
    [
        ("this_month", ("2027-03-01", "2027-04-01")),
        ("last_30_days", ("2027-02-09", "2027-03-11")),
        ("this_year", ("2027-01-01", "2028-01-01")),
    ],
)
async def test_period_reports_its_date_range(owner, period, expected):
    stats = await get_stats(owner, period=period)

    assert pick_values(stats["period"], "start_date", "end_date") == expected


async def test_month_to_date_ends_with_tonight(owner, unit):
    await create_stay(owner, unit, "2027-02-27", "2027-03-13", "1400")

    month_to_date = (await get_stats(owner))["month_to_date"]

    assert pick_values(month_to_date, "nights_sold", "room_revenue") == (10, "1000.00")


async def test_month_to_date_on_the_31st_is_complete_for_last_30_days(owner, unit, clock):
    await create_stay(owner, unit, "2027-03-01", "2027-03-02")
    clock.move_to(datetime(2027, 3, 31, tzinfo=UTC))

    stats = await get_stats(owner, period="last_30_days")

    assert (stats["month_to_date"]["nights_sold"], stats["period"]["nights_sold"]) == (1, 0)


async def test_today_follows_the_organisation_time_zone(accounts, clock):
    owner = await accounts.create_owner(timezone="Asia/Makassar")
    clock.move_to(datetime(2027, 3, 9, 17, tzinfo=UTC))

    assert (await get_stats(owner))["today"] == "2027-03-10"


async def test_month_trend_has_a_point_per_day(owner, unit):
    await create_booking(owner, unit)

    trend = (await get_stats(owner))["trend"]

    assert [point["occupancy"] for point in trend] == [None] * 9 + [1] * 3 + [0] * 19


async def test_year_trend_has_a_point_per_week(owner, unit):
    await create_stay(owner, unit, "2027-03-13", "2027-03-16")

    trend = (await get_stats(owner, period="this_year"))["trend"]

    nights_by_week = {
        point["date"]: point["nights_sold"] for point in trend if point["nights_sold"]
    }
    assert nights_by_week == {"2027-03-08": 2, "2027-03-15": 1}


async def test_write_between_statements_does_not_affect_the_response(owner, unit, monkeypatch):
    booking = await create_stay(owner, unit, "2027-03-10", "2027-03-11", "120")
    await transition_booking(owner, booking, "in_house")
    load_daily_totals = dashboard.load_daily_totals

    async def load_then_check_out(*arguments):
        daily_totals = await load_daily_totals(*arguments)
        await transition_booking(owner, booking, "completed", room_revenue="500")
        return daily_totals

    monkeypatch.setattr(dashboard, "load_daily_totals", load_then_check_out)

    assert (await get_stats(owner))["tonight"]["room_revenue"] == "120.00"
