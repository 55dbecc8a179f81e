from uuid import uuid4

import pytest

from pergola.members.models import Member
from pergola.properties import guards
from tests.factories import (
    create_blocks,
    create_booking,
    create_property,
    list_items,
    read_json,
    transition_booking,
)
from tests.inventory_helpers import list_names, patch_property

ROOMS = [{"name": f"Room {number}", "max_guests": 2} for number in (10, 2, 1)]


async def test_properties_are_listed_by_name_ignoring_case_and_accents(owner):
    for name in ("Zambujeira", "Évora", "alvor"):
        await create_property(owner, name=name)

    assert list_names(await list_items(owner, "/properties")) == ["alvor", "Évora", "Zambujeira"]


async def test_property_is_created_with_its_units_in_natural_order(owner):
    hotel = await create_property(owner, units=ROOMS)

    assert list_names(hotel["units"]) == ["Room 1", "Room 2", "Room 10"]


async def test_duplicate_unit_name_saves_no_property(owner):
    response = await owner.post("/properties", json={"name": "Quinta", "units": [*ROOMS, ROOMS[0]]})

    assert read_json(response, 422)["fields"] == {"units.3.name": "duplicate_unit_name"}
    assert await list_items(owner, "/properties") == []


async def test_repeated_create_saves_once(owner):
    first = await create_property(owner, id=str(uuid4()), units=ROOMS)

    second = await create_property(owner, id=first["id"], units=ROOMS)

    assert await list_items(owner, "/properties") == [first] == [second]


@pytest.mark.parametrize("fields", [{"name": "Other"}, {"units": ROOMS}])
async def test_repeated_id_with_other_values_is_refused(owner, hotel, fields):
    body = {"id": hotel["id"], "name": hotel["name"], "locality": hotel["locality"], **fields}

    assert read_json(await owner.post("/properties", json=body), 409)["code"] == "id_in_use"


async def test_id_of_another_organisation_is_refused(accounts, hotel):
    other_owner = await accounts.create_owner()
    body = {"id": hotel["id"], "name": hotel["name"], "locality": hotel["locality"]}

    assert read_json(await other_owner.post("/properties", json=body), 409)["code"] == "id_in_use"


async def test_property_count_is_limited(owner, hotel, monkeypatch):
    monkeypatch.setattr(guards, "MAX_PROPERTIES_PER_ORG", 1)

    response = await owner.post("/properties", json={"name": "Quinta"})

    assert read_json(response, 409)["code"] == "too_many_properties"


async def test_edit_keeps_omitted_fields(owner, hotel):
    response = await patch_property(owner, hotel, locality="Sagres")

    assert read_json(response) == {**hotel, "locality": "Sagres"}


@pytest.mark.parametrize("name", [None, " ", "x" * 101, "a\x00b"])
async def test_invalid_name_is_refused(owner, hotel, name):
    assert "name" in read_json(await patch_property(owner, hotel, name=name), 422)["fields"]


async def test_has_bookings_marks_the_property_and_only_the_booked_unit(owner, unit, other_unit):
    await create_booking(owner, unit)

    [hotel] = await list_items(owner, "/properties")

    assert hotel["has_bookings"]
    assert [item["has_bookings"] for item in hotel["units"]] == [True, False]


async def test_archiving_with_an_upcoming_stay_names_the_booking(owner, hotel, unit):
    booking = await create_booking(owner, unit)

    error = read_json(await patch_property(owner, hotel, active=False), 409)

    assert (error["code"], error["conflict"]["id"]) == ("has_upcoming_stay", booking["id"])


async def test_delete_removes_the_property_with_its_units_and_blocks(owner, hotel, unit):
    await create_blocks(owner, hotel)

    response = await owner.delete(f"/properties/{hotel['id']}")

    assert response.status_code == 204
    assert [await list_items(owner, path) for path in ("/properties", "/units", "/blocks")] == [
        []
    ] * 3


async def test_delete_removes_only_that_assignment_from_members(accounts, session, owner, hotel):
    villa = await create_property(owner)
    staff = await accounts.create_staff(owner, [hotel, villa])

    await owner.delete(f"/properties/{hotel['id']}")

    member = await session.get(Member, staff.member.id)
    assert [str(property_id) for property_id in member.property_ids] == [villa["id"]]


async def test_delete_is_refused_even_for_a_cancelled_booking(owner, hotel, unit):
    await transition_booking(owner, await create_booking(owner, unit), "cancelled")

    response = await owner.delete(f"/properties/{hotel['id']}")

    assert read_json(response, 409)["code"] == "has_bookings"
