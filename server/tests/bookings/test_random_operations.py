from collections import Counter
from datetime import date
from decimal import Decimal

from hypothesis import HealthCheck, given, settings, strategies
from sqlalchemy import select

from pergola.bookings.models import COUNTED_STATUSES, Channel
from pergola.dates import DateRange
from pergola.inventory.models import PropertyDailyTotal, UnitNight, UnitServicePeriod
from tests.bookings.api_calls import build_dates, get_booking, get_march_revenue
from tests.bookings.random_operations import CREATE_OPERATION, OPERATION, HotelDriver
from tests.conftest import NOW
from tests.factories import create_booking, create_property, create_unit, list_bookings, read_json


@settings(
    derandomize=True,
    max_examples=15,
    deadline=None,
    # Each example resets the clock and works in an organisation of its own.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(
    creations=strategies.lists(CREATE_OPERATION, min_size=3, max_size=5),
    operations=strategies.lists(OPERATION, min_size=25, max_size=40),
)
async def test_random_operations_keep_the_inventory_consistent(
    app, accounts, clock, creations, operations
):
    clock.move_to(NOW)
    owner = await accounts.create_owner()
    hotel = await create_property(owner)
    units = [await create_unit(owner, hotel, name=f"Room {index}") for index in range(4)]
    await create_booking(owner, units[0], **build_dates(8, 13))
    driver = HotelDriver(owner, hotel, units, clock)

    for method, *arguments in creations + operations:
        response = await method(driver, *arguments)
        assert response.status_code in {200, 201, 409, 422}, response.text
        if response.is_success:
            await assert_revenue_invariants(owner)

    async with app.state.session_factory() as session:
        nights = await load_rows(session, UnitNight, hotel)
        totals = await load_rows(session, PropertyDailyTotal, hotel)
        periods = await load_rows(session, UnitServicePeriod, hotel)
    held_nights = Counter((str(night.unit_id), night.date) for night in nights)
    assert await count_claimed_nights(owner, units) == held_nights
    assert sum_daily_totals(totals) == sum_nights(nights, periods)


async def load_rows(session, model, hotel):
    return (await session.scalars(select(model).filter_by(property_id=hotel["id"]))).all()


async def assert_revenue_invariants(owner):
    revenue = await get_march_revenue(owner)
    bookings = await list_bookings(owner, status=list(COUNTED_STATUSES))

    assert all(day["nights_sold"] <= day["units_available"] for day in revenue["days"])
    assert sum_revenue(revenue["days"]) == sum_revenue(bookings)
    assert Decimal(revenue["total"]["gbv"]) == sum_revenue(bookings)


def sum_revenue(records):
    return sum(Decimal(record["room_revenue"]) for record in records)


async def count_claimed_nights(owner, units):
    """Count the bookings and blocks that, according to the API, use each unit on each night."""
    claims = []
    for item in await list_bookings(owner, status=["pending", *COUNTED_STATUSES]):
        whole_stay = {**item, "start_date": item["check_in"], "end_date": item["check_out"]}
        claims += (await get_booking(owner, item))["segments"] or [whole_stay]
    march = {"from": "2027-03-01", "to": "2027-04-01"}
    for block in read_json(await owner.get("/blocks", params=march))["items"]:
        unit_ids = [block["unit_id"]] if block["unit_id"] else [unit["id"] for unit in units]
        claims += [{**block, "unit_id": unit_id} for unit_id in unit_ids]
    return Counter((claim["unit_id"], night) for claim in claims for night in list_nights(claim))


def list_nights(claim):
    start, end = date.fromisoformat(claim["start_date"]), date.fromisoformat(claim["end_date"])
    return DateRange(start, end).list_dates()


def is_in_service(night, periods):
    return any(
        period.unit_id == night.unit_id and period.start_date <= night.date < period.end_date
        for period in periods
    )


def sum_nights(nights, periods):
    sums = Counter()
    for night in nights:
        if night.block_id and is_in_service(night, periods):
            sums[night.date, "nights_blocked"] += 1
        sums[night.date, "gbv"] += night.gbv
        if night.sold_channel:
            sums[night.date, f"{night.sold_channel}_nights"] += 1
            sums[night.date, f"{night.sold_channel}_revenue"] += night.room_revenue
    return sums


def sum_daily_totals(totals):
    columns = [f"{channel}_{measure}" for channel in Channel for measure in ("nights", "revenue")]
    columns += ["nights_blocked", "gbv"]
    return Counter({(row.date, name): getattr(row, name) for row in totals for name in columns})
