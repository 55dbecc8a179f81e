import pytest

from tests.factories import create_booking, create_unit
from tests.stats.reports import create_stay, get_performance, get_stats, pick_values, set_date


@pytest.mark.parametrize("get_report", [get_stats, get_performance])
async def test_comparison_uses_elapsed_dates_only(owner, unit, clock, get_report):
    await create_stay(owner, unit, "2026-01-07", "2026-01-20", "1300")
    await create_stay(owner, unit, "2027-01-06", "2027-01-20", "1400")
    set_date(clock, "2027-01-10")

    report = await get_report(owner, period="this_year")

    names = ("start_date", "end_date", "room_revenue")
    assert pick_values(report["period_to_date"], *names) == ("2027-01-01", "2027-01-11", "500.00")
    assert pick_values(report["previous_year"], *names) == ("2026-01-01", "2026-01-11", "400.00")


async def test_change_is_relative_to_last_year(owner, unit):
    await create_stay(owner, unit, "2026-03-01", "2026-03-05", "400")
    await create_stay(owner, unit, "2027-03-01", "2027-03-06", "600")

    assert (await get_stats(owner))["change"] == pytest.approx(
        {
            "room_revenue": 0.5,
            "nights_sold": 0.25,
            "gbv": 0.5,
            "adr": 0.2,
            "revpar": 0.5,
            "occupancy_difference": 0.1,
        }
    )


async def test_comparison_is_null_when_nothing_was_in_service_last_year(owner, unit):
    await create_booking(owner, unit)

    assert pick_values(await get_stats(owner), "previous_year", "change") == (None, None)


async def test_change_from_zero_is_null(owner, hotel):
    await create_booking(owner, await create_unit(owner, hotel, in_service_from="2026-01-01"))

    assert (await get_stats(owner))["change"]["room_revenue"] is None


async def test_29_february_is_compared_with_the_month_to_28_february(owner, unit, clock):
    await create_stay(owner, unit, "2027-02-27", "2027-03-03")
    set_date(clock, "2028-02-29")

    assert (await get_performance(owner))["previous_year"]["nights_sold"] == 2
