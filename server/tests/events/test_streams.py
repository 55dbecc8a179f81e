from contextlib import AsyncExitStack, asynccontextmanager
from datetime import timedelta
from uuid import uuid4

import pytest

from pergola.auth import access_tokens
from pergola.events.publisher import Change, publish_change
from tests.event_streams import open_event_stream
from tests.factories import create_booking, create_property, create_unit, invite_member


@pytest.fixture
def open_stream(accounts):
    """Open a stream, and skip the fixtures' changes, which may reach the worker after it opens."""

    @asynccontextmanager
    async def open_drained_stream(client, scope="all"):
        marker = Change(org_id=client.member.org_id, type="org", id=uuid4())
        async with open_event_stream(client, scope) as stream:
            async with accounts.app.state.session_factory.begin() as session:
                await publish_change(session, marker)
            await stream.skip_to_change(str(marker.id))
            yield stream

    return open_drained_stream


async def assert_no_earlier_change(stream, owner, hotel):
    """Changes arrive in commit order, so a new one comes first only if none was sent before."""
    marker_unit = await create_unit(owner, hotel, name="Marker")
    assert (await stream.read_change())["id"] == marker_unit["id"]


async def test_change_carries_ids_only(open_stream, owner, hotel, unit):
    async with open_stream(owner) as stream:
        booking = await create_booking(owner, unit)

        change = await stream.skip_to_change(booking["id"])

    assert change == {"type": "booking", "id": booking["id"], "property_id": hotel["id"]}


async def test_streams_can_outnumber_the_pooled_connections(open_stream, accounts, owner, hotel):
    members = [await accounts.create_staff(owner, [hotel]) for _ in range(3)]
    async with AsyncExitStack() as stack:
        streams = [await stack.enter_async_context(open_stream(member)) for member in members * 10]

        unit = await create_unit(owner, hotel)

        changes = [await stream.skip_to_change(unit["id"]) for stream in streams]
    assert [change["type"] for change in changes] == ["unit"] * 30


async def test_owner_receives_changes_of_a_property_added_after_connecting(open_stream, owner):
    async with open_stream(owner) as stream:
        villa = await create_property(owner)

        assert (await stream.read_change())["id"] == villa["id"]


async def test_another_orgs_changes_are_not_sent(open_stream, accounts, owner, hotel):
    async with open_stream(owner) as stream:
        await create_property(await accounts.create_owner())

        await assert_no_earlier_change(stream, owner, hotel)


async def test_changes_outside_the_scope_are_not_sent(open_stream, owner, hotel, villa):
    async with open_stream(owner, hotel["id"]) as stream:
        await create_unit(owner, villa)

        await assert_no_earlier_change(stream, owner, hotel)


async def test_staff_do_not_receive_changes_of_unassigned_properties(
    open_stream, owner, staff, hotel, villa
):
    async with open_stream(staff) as stream:
        await create_unit(owner, villa)

        await assert_no_earlier_change(stream, owner, hotel)


async def test_staff_do_not_receive_changes_of_other_members(open_stream, owner, staff, hotel):
    async with open_stream(staff) as stream:
        await invite_member(owner)

        await assert_no_earlier_change(stream, owner, hotel)


async def test_owner_receives_changes_of_other_members(open_stream, owner):
    async with open_stream(owner) as stream:
        member = await invite_member(owner)

        assert (await stream.read_change())["id"] == member["id"]


async def test_reassignment_applies_to_an_open_stream(open_stream, owner, staff, hotel, villa):
    async with open_stream(staff) as stream:
        await owner.patch(f"/members/{staff.member.id}", json={"property_ids": [villa["id"]]})
        await create_unit(owner, hotel)

        assert (await stream.read_change())["type"] == "member"
        await assert_no_earlier_change(stream, owner, villa)


async def test_revoked_members_stream_ends_after_a_member_change(open_stream, owner, staff):
    async with open_stream(staff) as stream:
        await owner.delete(f"/members/{staff.member.id}")

        assert (await stream.read_change())["id"] == str(staff.member.id)
        assert await stream.read_event() is None


async def test_stream_ends_when_its_scope_is_unassigned(open_stream, owner, staff, hotel):
    async with open_stream(staff, hotel["id"]) as stream:
        await owner.patch(f"/members/{staff.member.id}", json={"property_ids": []})
        await stream.read_change()

        assert await stream.read_event() is None


async def test_unassigned_scope_is_a_403(staff, villa):
    assert (await staff.get("/events", params={"scope": villa["id"]})).status_code == 403


async def test_stream_ends_when_the_access_token_expires(owner, monkeypatch):
    monkeypatch.setattr(access_tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=5))

    async with open_event_stream(owner) as stream:
        assert await stream.read_event() is None
