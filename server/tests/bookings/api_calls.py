"""Requests that the booking tests share. The `send_` functions return the raw response."""

from tests.factories import (
    build_booking,
    create_booking,
    list_bookings,
    read_json,
    transition_booking,
)


def format_march_date(day):
    return f"2027-03-{day:02}"


def build_dates(check_in_day, check_out_day):
    """Return the dates of a stay in March 2027, where today is the 10th."""
    return {
        "check_in": format_march_date(check_in_day),
        "check_out": format_march_date(check_out_day),
    }


def read_error_code(response, expected_status=409):
    return read_json(response, expected_status)["code"]


def read_field_errors(response):
    return read_json(response, 422)["fields"]


def read_conflict_id(response):
    return read_json(response, 409)["conflict"]["id"]


def list_ids(records):
    return [record["id"] for record in records]


async def send_create(client, unit, **fields):
    return await client.post("/bookings", json=build_booking(unit, **fields))


async def send_edit(client, booking, **fields):
    body = {"version": booking["version"], **fields}
    return await client.patch(f"/bookings/{booking['id']}", json=body)


async def send_transition(client, booking, to_status, **fields):
    body = {"to_status": to_status, **fields}
    return await client.post(f"/bookings/{booking['id']}/transition", json=body)


async def send_undo(client, booking):
    body = {"version": booking["version"]}
    return await client.post(f"/bookings/{booking['id']}/undo", json=body)


async def send_move(client, booking, unit, **fields):
    body = {"unit_id": unit["id"], **fields}
    return await client.post(f"/bookings/{booking['id']}/move", json=body)


async def get_booking(client, booking):
    return read_json(await client.get(f"/bookings/{booking['id']}"))


async def get_front_desk(client, **parameters):
    return read_json(await client.get("/bookings/frontdesk", params=parameters))


async def create_in_house(client, unit, **fields):
    booking = await create_booking(client, unit, **fields)
    return await transition_booking(client, booking, "in_house")


async def create_completed(client, unit, **fields):
    booking = await create_in_house(client, unit, **fields)
    return await transition_booking(client, booking, "completed")


async def create_cancelled(client, unit, **fields):
    booking = await create_booking(client, unit, **fields)
    return await transition_booking(client, booking, "cancelled")


async def get_march_revenue(client):
    return read_json(await client.get("/revenue/daily", params={"month": "2027-03"}))


async def get_revenue_by_day(client):
    """Return the revenue of each day of March 2027 that has a night sold."""
    days = (await get_march_revenue(client))["days"]
    return {int(day["date"][-2:]): day["room_revenue"] for day in days if day["nights_sold"]}


async def get_unit_name_by_day(client, booking):
    """Return the unit in which each night from 8 to 16 March 2027 is sold to `booking`."""
    return {
        day: item["stay_night"]["unit_name"]
        for day in range(8, 17)
        for item in await list_bookings(client, stay_date=format_march_date(day))
        if item["id"] == booking["id"]
    }
