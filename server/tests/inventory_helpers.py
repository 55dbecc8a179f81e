"""Edits properties, units and blocks through the API, and reads the figures that they affect."""

from datetime import date
from typing import NamedTuple

from sqlalchemy import text

from tests.factories import read_json

FIGURES_QUERY = text(
    "SELECT coalesce(sum(nights_sold), 0), coalesce(sum(units_available), 0) FROM daily_stats"
    " WHERE property_id = :property_id AND date BETWEEN :first_date AND :last_date"
)


class Figures(NamedTuple):
    nights_sold: int
    units_available: int


async def load_figures(session, hotel, first_date, last_date=None):
    """Sum `daily_stats` over one date, or over a range that includes `last_date`."""
    parameters = {
        "property_id": hotel["id"],
        "first_date": date.fromisoformat(first_date),
        "last_date": date.fromisoformat(last_date or first_date),
    }
    return Figures(*(await session.execute(FIGURES_QUERY, parameters)).one())


async def count_available(session, hotel, night):
    return (await load_figures(session, hotel, night)).units_available


async def create_rooms(client, hotel, count, **fields):
    units = [{"name": f"Room {index + 1}", "max_guests": 2, **fields} for index in range(count)]
    response = await client.post("/units/batch", json={"property_id": hotel["id"], "units": units})
    return read_json(response, 201)["items"]


async def patch_property(client, hotel, **fields):
    return await client.patch(f"/properties/{hotel['id']}", json=fields)


async def patch_unit(client, unit, **fields):
    return await client.patch(f"/units/{unit['id']}", json=fields)


async def patch_block(client, block, **fields):
    return await client.patch(f"/blocks/{block['id']}", json=fields)


async def move_booking(client, booking, unit, from_date):
    body = {"unit_id": unit["id"], "from_date": from_date}
    return read_json(await client.post(f"/bookings/{booking['id']}/move", json=body))


def list_names(items):
    return [item["name"] for item in items]
