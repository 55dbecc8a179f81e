import asyncio
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest

from pergola.auth import access_tokens
from tests.event_streams import open_event_stream
from tests.factories import create_booking, create_property, create_unit, invite_member


@pytest.fixture
async def staff(accounts, owner, hotel):
    return await accounts.create_staff(owner, [hotel])


@pytest.fixture
async def villa(owner):
    return await create_property(owner)


async def read_changes_until(stream, record):
    changes = [await stream.read_change()]
    while changes[-1]["id"] != record["id"]:
        changes.append(await stream.read_change())
    return changes


async def assert_no_earlier_change(stream, owner, hotel):
    """Changes arrive in commit order, so a new one comes first only if none was sent before."""
    marker_unit = await create_unit(owner, hotel, name="Marker")
    assert (await stream.read_change())["id"] == marker_unit["id"]


async def test_change_carries_ids_only(owner, hotel, unit):
    async with open_event_stream(owner) as stream:
        booking = await create_booking(owner, unit)

        changes = await read_changes_until(stream, booking)

    assert changes[-1] == {"type": "booking", "id": booking["id"], "property_id": hotel["id"]}


async def test_change_reaches_more_streams_than_the_pools_have_connections(accounts, owner, hotel):
    members = [await accounts.create_staff(owner, [hotel]) for _ in range(3)]
    async with AsyncExitStack() as stack:
        streams = [await stack.enter_async_context(open_event_stream(m)) for m in members * 10]

        unit = await create_unit(owner, hotel)

        changes = await asyncio.gather(*(stream.read_change() for stream in streams))
    assert [change["id"] for change in changes] == [unit["id"]] * 30


async def test_owner_hears_of_a_property_added_after_connecting(owner):
    async with open_event_stream(owner) as stream:
        villa = await create_property(owner)

        assert (await stream.read_change())["id"] == villa["id"]


async def test_another_orgs_changes_are_not_sent(accounts, owner, hotel):
    async with open_event_stream(owner) as stream:
        await create_property(await accounts.create_owner())

        await assert_no_earlier_change(stream, owner, hotel)


async def test_changes_outside_the_scope_are_not_sent(owner, hotel, villa):
    async with open_event_stream(owner, hotel["id"]) as stream:
        await create_unit(owner, villa)

        await assert_no_earlier_change(stream, owner, hotel)


async def test_staff_do_not_hear_of_unassigned_properties(owner, staff, hotel, villa):
    async with open_event_stream(staff) as stream:
        await create_unit(owner, villa)

        await assert_no_earlier_change(stream, owner, hotel)


async def test_staff_do_not_hear_of_other_members(owner, staff, hotel):
    async with open_event_stream(staff) as stream:
        await invite_member(owner)

        await assert_no_earlier_change(stream, owner, hotel)


async def test_owner_hears_of_other_members(owner):
    async with open_event_stream(owner) as stream:
        member = await invite_member(owner)

        assert (await stream.read_change())["id"] == member["id"]


async def test_reassignment_applies_to_an_open_stream(owner, staff, hotel, villa):
    async with open_event_stream(staff) as stream:
        await owner.patch(f"/members/{staff.member.id}", json={"property_ids": [villa["id"]]})
        await create_unit(owner, hotel)

        assert (await stream.read_change())["type"] == "member"
        await assert_no_earlier_change(stream, owner, villa)


async def test_revoked_members_stream_ends_after_a_member_change(owner, staff):
    async with open_event_stream(staff) as stream:
        await owner.delete(f"/members/{staff.member.id}")

        assert (await stream.read_change())["id"] == str(staff.member.id)
        assert await stream.read_event() is None


async def test_stream_ends_when_its_scope_is_unassigned(owner, staff, hotel):
    async with open_event_stream(staff, hotel["id"]) as stream:
        await owner.patch(f"/members/{staff.member.id}", json={"property_ids": []})
        await stream.read_change()

        assert await stream.read_event() is None


async def test_unassigned_scope_is_a_403(staff, villa):
    assert (await staff.get("/events", params={"scope": villa["id"]})).status_code == 403


async def test_stream_ends_when_the_access_token_expires(owner, monkeypatch):
    monkeypatch.setattr(access_tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=3))

    async with open_event_stream(owner) as stream:
        assert await stream.read_event() is None
