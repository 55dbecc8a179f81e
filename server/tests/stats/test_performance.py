from tests.factories import create_booking, create_property, create_unit, transition_booking
from tests.stats.reports import (
    clear_booked_on,
    create_stay,
    get_monthly_revenue,
    get_performance,
    pick_values,
)


async def test_properties_are_ranked_by_revenue(owner, unit):
    await create_booking(owner, unit, room_revenue="300")
    await create_booking(owner, await create_unit(owner, await create_property(owner)))

    properties = (await get_performance(owner))["properties"]

    assert [pick_values(item, "name", "adr", "revenue_share") for item in properties] == [
        ("Villa Azul", "300.00", 0.75),
        ("Casa do Farol", "100.00", 0.25),
    ]


async def test_channels_are_ranked_by_revenue_within_the_period(owner, unit, other_unit):
    await create_booking(owner, unit, room_revenue="100")
    await create_stay(owner, other_unit, "2027-03-30", "2027-04-03", "600", channel="operator")

    channels = (await get_performance(owner))["channels"]

    names = ("channel", "room_revenue", "nights_sold", "revenue_share")
    assert [pick_values(item, *names) for item in channels] == [
        ("operator", "300.00", 2, 0.75),
        ("direct", "100.00", 3, 0.25),
        ("other", "0.00", 0, 0),
    ]


async def test_total_agrees_with_revenue_history(owner, unit, other_unit):
    await create_stay(owner, unit, "2026-12-30", "2027-01-02", "100")
    await create_stay(owner, other_unit, "2027-12-29", "2028-01-05", "1000.01")

    total = (await get_performance(owner, period="this_year"))["total"]

    assert total.items() <= (await get_monthly_revenue(owner))["total"].items()


async def test_stay_metrics_are_null_without_bookings(owner, unit):
    assert (await get_performance(owner))["stays"] == {
        "booking_count": 0,
        "average_stay_nights": None,
        "median_lead_time_days": None,
        "cancelled_count": 0,
        "cancellation_rate": None,
    }


async def test_average_stay_uses_whole_stays_that_begin_in_the_period(owner, unit):
    await create_stay(owner, unit, "2027-02-20", "2027-03-05")
    await create_stay(owner, unit, "2027-03-10", "2027-03-12")
    await create_stay(owner, unit, "2027-03-30", "2027-04-04")

    assert (await get_performance(owner))["stays"]["average_stay_nights"] == 3.5


async def test_lead_time_is_the_median_days_from_booking_to_check_in(owner, unit):
    for day in (11, 13, 16, 30):
        await create_stay(owner, unit, f"2027-03-{day}", f"2027-03-{day + 1}")

    assert (await get_performance(owner))["stays"]["median_lead_time_days"] == 4.5


async def test_lead_time_leaves_out_bookings_without_a_booking_date(owner, unit, session):
    await clear_booked_on(session, await create_stay(owner, unit, "2027-03-11", "2027-03-12"))
    await create_stay(owner, unit, "2027-03-20", "2027-03-21")

    assert (await get_performance(owner))["stays"]["median_lead_time_days"] == 10


async def test_cancellation_rate_leaves_out_pending_bookings(owner, unit, other_unit):
    await transition_booking(owner, await create_booking(owner, unit), "cancelled")
    await create_booking(owner, unit)
    await create_booking(owner, other_unit, status="pending")

    assert (await get_performance(owner))["stays"]["cancellation_rate"] == 0.5
