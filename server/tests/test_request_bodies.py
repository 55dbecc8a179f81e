"""What every route accepts from a client that sends whole records, or null for "no value"."""

import pytest

from tests.factories import (
    create_blocks,
    create_booking,
    create_property,
    invite_member,
    read_json,
)


async def test_null_booking_fields_get_their_defaults(owner, unit):
    booking = await create_booking(owner, unit, children=None, guest_email=None, notes=None)

    assert (booking["children"], booking["guest_email"], booking["notes"]) == (0, None, "")


async def test_null_property_fields_get_their_defaults(owner):
    hotel = await create_property(owner, locality=None, active=None)

    assert (hotel["locality"], hotel["active"]) == ("", True)


async def test_null_property_ids_assign_no_property(owner, mailer):
    assert (await invite_member(owner, role="owner", property_ids=None))["property_ids"] == []


async def test_null_clears_a_note(owner, hotel, unit):
    [block] = await create_blocks(owner, hotel, note="Roof")

    response = await owner.patch(f"/blocks/{block['id']}", json={"note": None})

    assert read_json(response)["note"] == ""


@pytest.fixture(params=["booking", "unit", "block", "member"])
async def read_only_case(request, owner, hotel, unit, mailer):
    """A record's path, a body that repeats its read-only field, and a change to that field."""
    if request.param == "booking":
        booking = await create_booking(owner, unit)
        body = {"version": 1, "status": "confirmed"}
        return f"/bookings/{booking['id']}", body, {"status": "cancelled"}
    if request.param == "member":
        member = await invite_member(owner)
        return f"/members/{member['id']}", {"email": member["email"]}, {"email": "a@example.com"}
    [record] = [unit] if request.param == "unit" else await create_blocks(owner, hotel)
    change = {"property_id": (await create_property(owner))["id"]}
    return f"/{request.param}s/{record['id']}", {"property_id": hotel["id"]}, change


async def test_patch_can_repeat_a_read_only_field(owner, read_only_case):
    path, body, _ = read_only_case

    assert (await owner.patch(path, json=body)).status_code == 200


async def test_patch_cannot_change_a_read_only_field(owner, read_only_case):
    path, body, change = read_only_case

    response = await owner.patch(path, json=body | change)

    assert read_json(response, 422)["fields"] == dict.fromkeys(change, "read_only")
