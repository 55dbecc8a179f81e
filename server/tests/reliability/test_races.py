import asyncio
import random
from collections import Counter
from uuid import uuid4

import pytest

from pergola.members.models import MemberRole
from tests.factories import (
    build_block,
    build_booking,
    create_booking,
    create_property,
    create_unit,
    invite_member,
    list_items,
    read_json,
)
from tests.reliability.records import build_period, build_stay, format_day
from tests.reliability.run_size import SCALE, SEED

WRITER_COUNT = 50


@pytest.fixture(params=range(SEED, SEED + SCALE))
def race_requests(request):
    """Send requests at once, in an order that depends on the seed, and count their statuses."""
    generator = random.Random(request.param)

    async def count_statuses(requests):
        responses = await asyncio.gather(*generator.sample(requests, len(requests)))
        return Counter(response.status_code for response in responses)

    return count_statuses


def post_booking(client, unit, **fields):
    return client.post("/bookings", json=build_booking(unit, **build_stay(0), **fields))


def post_block(client, hotel):
    return client.post("/blocks", json=build_block(hotel, **build_period(0)))


def post_check_in(client, booking):
    return client.post(f"/bookings/{booking['id']}/transition", json={"to_status": "in_house"})


async def test_one_of_fifty_bookings_gets_the_night(race_requests, owner, unit):
    statuses = await race_requests([post_booking(owner, unit) for _ in range(WRITER_COUNT)])

    assert statuses == {201: 1, 409: 49}
    assert len(await list_items(owner, "/bookings")) == 1


async def test_one_of_fifty_bookings_and_blocks_gets_the_night(race_requests, owner, hotel, unit):
    bookings = [post_booking(owner, unit) for _ in range(WRITER_COUNT // 2)]
    blocks = [post_block(owner, hotel) for _ in range(WRITER_COUNT // 2)]

    assert await race_requests(bookings + blocks) == {201: 1, 409: 49}


async def test_no_new_unit_escapes_a_whole_property_block(race_requests, owner, hotel):
    body = {"property_id": hotel["id"], "max_guests": 2}
    units = [
        owner.post("/units", json={**body, "name": f"Room {index}"})
        for index in range(WRITER_COUNT - 1)
    ]

    assert await race_requests([*units, post_block(owner, hotel)]) == {201: 50}
    dates = {"from": format_day(0), "to": format_day(1)}
    assert await list_items(owner, "/availability", **dates) == []


async def test_one_of_fifty_check_ins_to_a_unit_succeeds(race_requests, owner, unit):
    bookings = [
        await create_booking(owner, unit, **build_stay(day_offset)) for day_offset in (-1, 0)
    ]

    check_ins = [post_check_in(owner, bookings[index % 2]) for index in range(WRITER_COUNT)]

    assert await race_requests(check_ins) == {200: 1, 409: 49}


async def test_one_of_fifty_edits_of_a_version_succeeds(race_requests, owner, unit):
    booking = await create_booking(owner, unit, **build_stay(0))
    path = f"/bookings/{booking['id']}"

    statuses = await race_requests(
        [owner.patch(path, json={"version": 1, "notes": str(i)}) for i in range(WRITER_COUNT)]
    )

    assert statuses == {200: 1, 409: 49}
    assert read_json(await owner.get(path))["version"] == 2


async def test_fifty_creates_with_one_id_save_once(race_requests, owner, unit):
    booking_id = str(uuid4())

    statuses = await race_requests(
        [post_booking(owner, unit, id=booking_id) for _ in range(WRITER_COUNT)]
    )

    assert statuses == {201: 50}
    assert len(read_json(await owner.get(f"/bookings/{booking_id}"))["events"]) == 1


async def test_one_of_two_owners_revoking_each_other_remains(race_requests, accounts, owner):
    owners = [owner, await accounts.create_member(owner.member.org_id, MemberRole.OWNER)]

    statuses = await race_requests(
        [
            owners[index % 2].delete(f"/members/{owners[1 - index % 2].member.id}")
            for index in range(WRITER_COUNT)
        ]
    )

    # The loser's requests are 403s, and the winner's repeats find no member.
    assert statuses == {204: 1, 403: 25, 404: 24}


async def test_opposite_transfers_between_properties_do_not_deadlock(race_requests, owner, unit):
    units = [unit, await create_unit(owner, await create_property(owner))]
    transfers = []
    for index in range(20):
        booking = await create_booking(owner, units[index % 2], **build_stay(index + 1))
        target = units[1 - index % 2]
        body = {"version": 1, "property_id": target["property_id"], "unit_id": target["id"]}
        transfers.append(owner.patch(f"/bookings/{booking['id']}", json=body))

    assert await race_requests(transfers) == {200: 20}


async def test_team_and_property_changes_do_not_deadlock(race_requests, accounts, owner):
    hotels = [await create_property(owner) for _ in range(6)]
    assignment = {"property_ids": [hotel["id"] for hotel in hotels]}
    requests = []
    for hotel in hotels:
        staff = await accounts.create_staff(owner, hotels)
        invitee = await accounts.create_user()
        await invite_member(owner, email=invitee.user.email, **assignment)
        requests += [
            owner.delete(f"/properties/{hotel['id']}"),
            owner.patch(f"/members/{staff.member.id}", json=assignment),
            owner.patch(f"/orgs/{owner.member.org_id}", json={"currency": "USD"}),
            owner.put("/statements/subscription", json={"enabled": True}),
            post_block(staff, hotel),
            staff.delete("/me"),
            invitee.get("/me"),
        ]

    assert max(await race_requests(requests)) < 500
    assert await list_items(owner, "/properties") == []
