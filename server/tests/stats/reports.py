"""Reads the analytics routes, and creates the stays that they report on."""

from datetime import UTC, datetime

from sqlalchemy import update

from pergola.bookings.models import Booking
from tests.factories import create_booking, read_json


async def get_stats(client, **params):
    return read_json(await client.get("/stats", params=params))


async def get_performance(client, **params):
    return read_json(await client.get("/stats/performance", params=params))


async def get_daily_revenue(client, month="2027-03", **params):
    return read_json(await client.get("/revenue/daily", params={"month": month, **params}))


async def get_monthly_revenue(client, year=2027, **params):
    return read_json(await client.get("/revenue/monthly", params={"year": year, **params}))


async def get_day(client, day):
    days = (await get_daily_revenue(client, day[:7]))["days"]
    return next(item for item in days if item["date"] == day)


async def create_stay(client, unit, check_in, check_out, room_revenue="100", **fields):
    return await create_booking(
        client, unit, check_in=check_in, check_out=check_out, room_revenue=room_revenue, **fields
    )


def set_date(clock, day):
    clock.move_to(datetime.fromisoformat(day).replace(hour=12, tzinfo=UTC))


def pick_values(record, *names):
    return tuple(record[name] for name in names)


async def clear_booked_on(session, booking):
    """Make `booking` look like one imported from a file that has no booking dates."""
    await session.execute(update(Booking).where(Booking.id == booking["id"]).values(booked_on=None))
    await session.commit()
