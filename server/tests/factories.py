"""Creates and lists records through the API, with valid defaults for omitted fields."""

from uuid import uuid4


def read_json(response, expected_status=200):
    assert response.status_code == expected_status, response.text
    return response.json()


async def list_items(client, path, **parameters):
    return read_json(await client.get(path, params=parameters))["items"]


async def list_bookings(client, **parameters):
    return await list_items(client, "/bookings", **parameters)


async def create_property(client, **fields):
    body = {"name": "Villa Azul", "locality": "Lagos", **fields}
    return read_json(await client.post("/properties", json=body), 201)


async def create_unit(client, hotel, **fields):
    body = {"property_id": hotel["id"], "name": "Terrace", "max_guests": 4, **fields}
    return read_json(await client.post("/units", json=body), 201)


def build_booking(unit, **fields):
    return {
        "property_id": unit["property_id"],
        "unit_id": unit["id"],
        "guest_name": "Marta Ruiz",
        "guest_phone": "+34612345678",
        "adults": 2,
        "children": 0,
        "check_in": "2027-03-10",
        "check_out": "2027-03-13",
        "room_revenue": "900",
        "channel": "direct",
        "status": "confirmed",
        **fields,
    }


async def create_booking(client, unit, **fields):
    return read_json(await client.post("/bookings", json=build_booking(unit, **fields)), 201)


async def transition_booking(client, booking, to_status, **fields):
    body = {"to_status": to_status, **fields}
    return read_json(await client.post(f"/bookings/{booking['id']}/transition", json=body))


def build_block(hotel, units=None, **fields):
    return {
        "property_id": hotel["id"],
        "unit_ids": None if units is None else [unit["id"] for unit in units],
        "start_date": "2027-03-10",
        "end_date": "2027-03-13",
        "reason": "maintenance",
        **fields,
    }


async def create_blocks(client, hotel, units=None, **fields):
    response = await client.post("/blocks", json=build_block(hotel, units, **fields))
    return read_json(response, 201)["items"]


async def invite_member(owner, **fields):
    body = {"email": f"{uuid4().hex}@example.com", "role": "staff", **fields}
    return read_json(await owner.post("/members", json=body), 201)
