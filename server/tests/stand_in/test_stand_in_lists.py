"""The sample has three units. Today is 2027-03-10, and Loft is free tonight."""

import pytest

from tests.factories import list_items


async def get_tonight(client):
    return (await client.get("/stats")).json()["tonight"]


@pytest.fixture
async def arrival(client):
    return (await client.get("/bookings/frontdesk")).json()["arrivals"][0]


@pytest.fixture
async def block_path(client):
    [block] = await list_items(client, "/blocks")
    return f"/blocks/{block['id']}"


async def test_tonight_sums_the_counted_stays(client):
    tonight = await get_tonight(client)

    assert (tonight["room_revenue"], tonight["occupancy"]) == ("360.00", 2 / 3)


async def test_a_blocked_unit_is_not_available(client, block_path):
    [loft] = await list_items(client, "/availability", **{"from": "2027-03-10", "to": "2027-03-11"})

    await client.patch(block_path, json={"unit_ids": [loft["id"]], "start_date": "2027-03-10"})

    assert (await get_tonight(client))["occupancy"] == 1


async def test_a_day_lists_its_counted_stays_with_their_shares(client):
    items = await list_items(client, "/bookings", stay_date="2027-03-10")

    assert [item["stay_night"]["room_revenue"] for item in items] == ["180.00", "180.00"]


async def test_the_calendar_counts_booked_and_blocked_units(client):
    response = await client.get("/calendar", params={"from": "2027-03-10", "to": "2027-03-23"})

    first_day, *_, last_day = response.json()["days"]
    assert (first_day["booked_count"], last_day["blocked_count"]) == (2, 3)


async def test_the_servers_transition_rules_apply(client, arrival):
    path = f"/bookings/{arrival['id']}/transition"

    response = await client.post(path, json={"to_status": "completed"})

    assert response.json()["code"] == "invalid_transition"


async def test_an_edit_enters_the_history(client, arrival):
    body = {"version": arrival["version"], "notes": "Late flight"}

    response = await client.patch(f"/bookings/{arrival['id']}", json=body)

    assert response.json()["events"][-1]["changes"] == {"notes": {"old": "", "new": "Late flight"}}


async def test_each_organisation_has_its_own_membership_id(client):
    await client.post("/orgs", json={"name": "Ubud", "currency": "IDR", "timezone": "UTC"})

    first, second = (await client.get("/me")).json()["memberships"]

    assert first["id"] != second["id"]
